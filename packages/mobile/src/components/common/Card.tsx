import { radius, space } from '@rosinbook/shared/theme';
import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles } from '../../styles/theme';
import { AppText } from './AppText';

interface Props extends PropsWithChildren {
    title?: string;
    /** Stands opposite the title: a legend, a small button. */
    aside?: ReactNode;
    /** Children run edge to edge, with a hairline between them. */
    rows?: boolean;
    style?: StyleProp<ViewStyle>;
    testID?: string;
}

export function Card({ title, aside, rows, style, testID, children }: Props): ReactElement {
    const styles = useStyles();
    return (
        <View testID={testID} style={[styles.card, !rows && styles.padded, style]}>
            {title !== undefined && (
                <View style={[styles.header, rows && styles.headerOverRows]}>
                    <SectionLabel>{title}</SectionLabel>
                    {aside}
                </View>
            )}
            {rows
                ? Children.toArray(children).map((child, index) => (
                      <Fragment key={isValidElement(child) ? child.key : index}>
                          {index > 0 && <Hairline />}
                          {child}
                      </Fragment>
                  ))
                : children}
        </View>
    );
}

export function SectionLabel({ children }: { children: string }): ReactElement {
    return (
        <AppText variant="overline" color="muted" role="heading" aria-level={2} style={useStyles().label}>
            {children}
        </AppText>
    );
}

export function Hairline(): ReactElement {
    return <View style={useStyles().hairline} />;
}

const useStyles = makeStyles((palette) => ({
    card: {
        backgroundColor: palette.surface,
        borderRadius: radius.md,
        borderWidth: 1,
        borderColor: palette.hairline,
        overflow: 'hidden',
    },
    padded: { padding: space.md, gap: space.md },
    header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: space.sm },
    headerOverRows: { paddingHorizontal: space.md, paddingTop: space.md, paddingBottom: space.xs },
    label: { flexShrink: 1 },
    hairline: { height: 1, backgroundColor: palette.hairline },
}));
