import type { Translation } from '../../i18n';
import type { share as english } from '../en/share';

export const share: Translation<typeof english> = {
    format: 'Formato de imagen',
    standard: 'Estándar',
    story: '9:16',
    square: '1:1',
    shareImage: 'Compartir imagen',
    saveImage: 'Guardar imagen',
    saved: 'Imagen guardada',
    denied: 'Rosinbook no puede guardar en tus fotos. Aún puedes compartir la imagen.',
    failed: 'No se pudo compartir. Inténtalo de nuevo.',
    permissions: {
        pick: 'Rosinbook usa la foto que elijas como imagen de un jugador.',
        save: 'Rosinbook guarda en tus fotos las imágenes que exportas.',
    },
};
