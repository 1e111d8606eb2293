import BottomSheet, { BottomSheetScrollView, BottomSheetSectionList } from '@gorhom/bottom-sheet';
import { radius, space } from '@rosinbook/shared/theme';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, useWindowDimensions, View, type SectionListProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '../../styles/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Scrim } from './Scrim';
import { NARROW_MAX_WIDTH } from './ScrollBody';

const SLIDE = { duration: 180 };
// A browser scrolls an `overflow: hidden` container to reveal a focused row of a sheet that is still sliding in.
const UNSCROLLABLE = Platform.select<object>({ web: { overflowX: 'clip', overflowY: 'clip' } });

export interface SheetProps extends PropsWithChildren {
    title: string;
    subtitle?: string;
    /** If false, the user cannot close the sheet. Defaults to true. */
    dismissible?: boolean;
    onClose: () => void;
}

function SheetFrame({ title, dismissible = true, onClose, children }: SheetProps): ReactElement {
    const styles = useStyles();
    const { top } = useSafeAreaInsets();
    const { width } = useWindowDimensions();
    const requestClose = (): void => {
        if (dismissible) onClose();
    };

    return (
        <Overlay label={title} onRequestClose={requestClose}>
            <Scrim onPress={requestClose} />
            <BottomSheet
                enablePanDownToClose={dismissible}
                // Over-drag adds padding below the content, and moving the focus can scroll that padding into view.
                enableOverDrag={false}
                overDragResistanceFactor={0}
                containerStyle={UNSCROLLABLE}
                onClose={onClose}
                animationConfigs={SLIDE}
                topInset={top + space.xl}
                accessible={false}
                accessibilityRole="none"
                accessibilityLabel={null}
                handleComponent={Handle}
                backgroundComponent={null}
                style={[styles.sheet, { marginHorizontal: Math.max(0, (width - NARROW_MAX_WIDTH) / 2) }]}
            >
                {children}
            </BottomSheet>
        </Overlay>
    );
}

function SheetHeader({ title, subtitle, dismissible = true, onClose }: Omit<SheetProps, 'children'>): ReactElement {
    const { t } = useTranslation();
    const styles = useStyles();
    return (
        <View style={styles.header}>
            <View style={styles.titles}>
                <AppText variant="title" role="heading" aria-level={2}>
                    {title}
                </AppText>
                {subtitle ? (
                    <AppText variant="caption" color="muted">
                        {subtitle}
                    </AppText>
                ) : null}
            </View>
            <IconButton icon="close" label={t('common.close')} disabled={!dismissible} onPress={onClose} />
        </View>
    );
}

/** A bottom sheet, open while it is mounted. It is as tall as its content, and scrolls past the window's height. */
export function Sheet({ children, ...sheet }: SheetProps): ReactElement {
    const styles = useStyles();
    const { bottom } = useSafeAreaInsets();
    return (
        <SheetFrame {...sheet}>
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
                <SheetHeader {...sheet} />
                <View style={[styles.body, { paddingBottom: bottom + space.lg }]}>{children}</View>
            </BottomSheetScrollView>
        </SheetFrame>
    );
}

type SectionListSheetProps<Item> = Pick<SheetProps, 'title' | 'onClose'> &
    SectionListProps<Item> & { ListHeaderComponent?: ReactElement };

/** A `Sheet` whose content is a virtualised list. */
export function SectionListSheet<Item>({
    title,
    onClose,
    ListHeaderComponent,
    ...list
}: SectionListSheetProps<Item>): ReactElement {
    const styles = useStyles();
    const { bottom } = useSafeAreaInsets();
    const { height } = useWindowDimensions();
    const header = (
        <>
            <View style={styles.listHeader}>
                <SheetHeader title={title} onClose={onClose} />
            </View>
            {ListHeaderComponent}
        </>
    );
    return (
        <SheetFrame title={title} onClose={onClose}>
            <BottomSheetSectionList
                {...list}
                ListHeaderComponent={header}
                // Until the sheet is measured its height is unbounded, and the list would treat every row as visible.
                style={{ maxHeight: height }}
                contentContainerStyle={{ paddingHorizontal: space.md, paddingBottom: bottom + space.lg }}
            />
        </SheetFrame>
    );
}

function Handle(): ReactElement {
    return <View style={useStyles().handle} />;
}

const useStyles = makeStyles((palette) => ({
    sheet: {
        backgroundColor: palette.background,
        borderTopLeftRadius: radius.lg,
        borderTopRightRadius: radius.lg,
        // Separates a dark sheet from the scrim. Unlike a border, it does not change the measured height.
        boxShadow: `0 0 0 1px ${palette.hairline}`,
    },
    handle: {
        alignSelf: 'center',
        width: 36,
        height: 4,
        marginVertical: space.sm,
        borderRadius: radius.pill,
        backgroundColor: palette.outline,
    },
    header: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.lg, paddingRight: space.xs, paddingBottom: space.sm },
    titles: { flex: 1 },
    listHeader: { marginHorizontal: -space.md },
    body: { paddingHorizontal: space.md, gap: space.md },
}));
