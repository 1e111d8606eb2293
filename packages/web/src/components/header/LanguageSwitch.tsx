import styled from '@emotion/styled';
import { mdiTranslate } from '@mdi/js';
import { LANGUAGE_NAMES, LANGUAGES, matchLanguage } from '@rosinbook/shared/i18n';
import { brand, radius, space, TOUCH_TARGET } from '@rosinbook/shared/theme';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { switchLanguage } from '../../i18n/language';
import { centered, color, media, rem } from '../../styles/theme';
import { Icon } from '../common';
import { LanguageError } from './LanguageError';

/** The browser's own picker, unseen over an icon. */
export function LanguageSwitch(): ReactElement {
    const { t, i18n } = useTranslation();
    const current = matchLanguage([i18n.language]);
    const [hasLoadError, setHasLoadError] = useState(false);

    function selectLanguage(languageTag: string): void {
        setHasLoadError(false);
        switchLanguage(i18n, matchLanguage([languageTag])).catch(() => setHasLoadError(true));
    }

    return (
        <>
            <Frame>
                <Icon path={mdiTranslate} size={22} />
                <Name aria-hidden>{LANGUAGE_NAMES[current]}</Name>
                <Picker
                    aria-label={t('spectator.language')}
                    value={current}
                    onChange={({ target }) => selectLanguage(target.value)}
                >
                    {LANGUAGES.map((language) => (
                        <option key={language} value={language} lang={language}>
                            {LANGUAGE_NAMES[language]}
                        </option>
                    ))}
                </Picker>
            </Frame>
            {hasLoadError && <LanguageError onDismiss={() => setHasLoadError(false)} />}
        </>
    );
}

const Frame = styled.div({
    ...centered,
    position: 'relative',
    flex: 'none',
    gap: space.sm,
    minWidth: TOUCH_TARGET,
    height: TOUCH_TARGET,
    margin: `0 -${space.sm}px 0 -${space.xs}px`,
    padding: `0 ${space.sm}px`,
    borderRadius: radius.md,
    '&:has(:focus-visible)': { outline: `2px solid ${brand.accent}` },
    [media.hover]: { '&:hover': { background: brand.navyRaised } },
    [media.wide]: { marginLeft: space.sm },
});
const Name = styled.span({ display: 'none', fontSize: rem(15), [media.wide]: { display: 'inline' } });
const Picker = styled.select({
    position: 'absolute',
    inset: 0,
    width: '100%',
    height: '100%',
    appearance: 'none',
    opacity: 0,
    fontSize: rem(16),
    color: color.text,
    background: color.surface,
    cursor: 'pointer',
});
