import { FIELD_VIEWS } from '@rosinbook/shared/field';
import type { Size } from '../../hooks/useMeasuredSize';

const SHAPE = FIELD_VIEWS.whole.width / FIELD_VIEWS.whole.height;

/** The largest board that fits. It has one shape everywhere, so no screen or image crops what another shows. */
export function boardSizeWithin(room: Size): Size {
    const width = Math.max(0, Math.min(room.width, room.height * SHAPE));
    return { width, height: width / SHAPE };
}
