import type { Translation } from '../../i18n';
import type { broadcast as english } from '../en/broadcast';

export const broadcast: Translation<typeof english> = {
    title: 'Transmisión',
    goLive: 'Transmitir',
    goLiveAgain: 'Volver a transmitir',
    stop: 'Detener transmisión',
    intro: {
        title: 'Que la familia siga el juego',
        body: 'Escanean un código y ven cada jugada en su teléfono, sin app y sin cuenta.',
    },
    privacy:
        'Cualquiera con el enlace puede verlo. Las fotos, habilidades, calificaciones y notas se quedan en este teléfono. La página se elimina {{days}} días después de la última jugada.',
    signIn: {
        button: 'Iniciar sesión con Google',
        why: 'Inicias sesión para que solo tú puedas cambiar la página.',
        again: 'Inicia sesión para seguir transmitiendo. Tus jugadas están guardadas en este teléfono y se enviarán en orden.',
        backToApp: 'Volver a Rosinbook',
    },
    names: {
        label: 'Nombres de los jugadores',
        short: 'Abreviados',
        full: 'Completos',
        numbers: 'Números',
        example: 'El público ve: {{example}}',
    },
    youtube: {
        label: 'Enlace de YouTube (opcional)',
        added: 'El público ve este video en la pestaña YouTube.',
        notAVideo: 'No es el enlace de un video o una transmisión de YouTube.',
        channel: 'Es el enlace de un canal. Abre la transmisión en YouTube, toca Compartir y pega ese enlace.',
    },
    link: {
        qrCode: 'Código QR del enlace del juego',
        scan: 'Escanea para seguir el juego',
        copy: 'Copiar',
        copied: 'Enlace copiado',
        notCopied: 'No se pudo copiar el enlace. Selecciónalo bajo el código y cópialo.',
        share: 'Compartir',
    },
    pill: {
        live: 'EN VIVO · {{viewers}}',
        waiting: '{{plays}} en espera',
        connecting: 'Conectando',
        signIn: 'Inicia sesión',
        blocked: 'Sin enviar',
        stopped: 'Detenida',
        ended: 'Compartida',
    },
    status: {
        live_one: 'En vivo, {{count}} espectador',
        live_other: 'En vivo, {{count}} espectadores',
        waiting_one: '{{count}} jugada en espera de envío',
        waiting_other: '{{count}} jugadas en espera de envío',
        connecting: 'Conectando con la transmisión',
        signIn: 'Inicia sesión para seguir transmitiendo',
        blocked: 'Las jugadas no se están enviando',
        stopped: 'Transmisión detenida',
        ended: 'Marcador final compartido',
    },
    notes: {
        offline: 'Sigue anotando. Cada jugada se enviará, en orden, cuando vuelva la conexión.',
        stopped:
            'El público ve el juego como estaba al detener la transmisión. El enlace será el mismo cuando vuelvas a transmitir.',
        publishing: 'Creando el enlace. Puedes volver y seguir anotando.',
    },
    problems: {
        unreachable: 'No se pudo conectar. Revisa tu conexión e inténtalo de nuevo.',
        notSetUp: 'Esta copia de Rosinbook no tiene un servidor de transmisión configurado.',
        signedOut: 'No se aceptó tu sesión. Iníciala de nuevo.',
        notOwner: 'Este juego se transmitió desde otra cuenta de Google. Inicia sesión con ella o crea un enlace nuevo.',
        overLimit: 'Se alcanzó el límite del servidor, por duración del juego o por juegos transmitidos. Puedes seguir anotando.',
        invalid: 'El servidor no aceptó este juego. Actualiza Rosinbook e inténtalo de nuevo.',
        noPrompt: 'No se abrió la página de Google. Permite las ventanas emergentes en tu navegador e inténtalo de nuevo.',
    },
    newLink: 'Crear un enlace nuevo',
    delete: {
        action: 'Eliminar transmisión',
        title: '¿Eliminar esta transmisión?',
        body: 'El enlace dejará de funcionar para todos en cuanto este teléfono tenga conexión. El juego se queda en este teléfono.',
        pending:
            'Una transmisión eliminada sigue visible hasta que este teléfono tenga conexión y sesión en la cuenta que la compartió.',
    },
    account: {
        title: 'Transmisión en vivo',
        signedIn: 'Sesión iniciada con Google',
        onlyToShare: 'Solo hace falta para transmitir un juego',
        signOut: 'Cerrar sesión',
        delete: 'Eliminar cuenta',
        deleteTitle: '¿Eliminar tu cuenta de transmisión?',
        deleteBody: 'Todos los enlaces que compartiste dejarán de funcionar. Tus equipos y juegos se quedan en este teléfono.',
        deleted: 'Cuenta eliminada',
    },
    preview: {
        title: '{{team}} vs. {{opponent}}',
        description: 'Sigue el marcador, las jugadas y las estadísticas. No necesitas una app.',
    },
    cheers_one: '{{count}} ánimo',
    cheers_other: '{{count}} ánimos',
};
