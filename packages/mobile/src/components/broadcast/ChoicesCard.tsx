import { NAME_STYLES, publicName, type BroadcastChoices } from '@rosinbook/shared/broadcast';
import type { GamePlayer } from '@rosinbook/shared/game';
import { parseYouTubeLink, youtubeWatchUrl, type YouTubeProblem } from '@rosinbook/shared/protocol';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Labelled, Segmented, TextField } from '../common';

interface Props {
    choices: BroadcastChoices;
    /** Whose name shows what each style looks like. */
    example?: GamePlayer;
    linkProblem?: YouTubeProblem;
    onChange: (change: Partial<BroadcastChoices>) => void;
    onLinkProblem: (problem?: YouTubeProblem) => void;
}

export function ChoicesCard({ choices: { names, youtubeId }, example, linkProblem, onChange, onLinkProblem }: Props): ReactElement {
    const { t } = useTranslation();
    const [firstLink] = useState(youtubeId && youtubeWatchUrl(youtubeId));
    const shownAs = example?.name && (publicName(example.name, names) ?? `#${example.number}`);

    function readLink(typed: string): void {
        const link = typed.trim() ? parseYouTubeLink(typed) : { id: undefined };
        onLinkProblem('problem' in link ? link.problem : undefined);
        if ('id' in link) onChange({ youtubeId: link.id });
    }

    return (
        <Card>
            <Labelled label={t('broadcast.names.label')} hint={shownAs && t('broadcast.names.example', { example: shownAs })}>
                <Segmented
                    label={t('broadcast.names.label')}
                    options={NAME_STYLES.map((value) => ({ value, label: t(`broadcast.names.${value}`) }))}
                    value={names}
                    onChange={(value) => onChange({ names: value })}
                />
            </Labelled>
            <TextField
                label={t('broadcast.youtube.label')}
                hint={youtubeId && t('broadcast.youtube.added')}
                error={linkProblem && t(`broadcast.youtube.${linkProblem}`)}
                placeholder="youtube.com/live/…"
                defaultValue={firstLink}
                onChangeText={readLink}
                inputMode="url"
                autoCapitalize="none"
                autoCorrect={false}
                returnKeyType="done"
            />
        </Card>
    );
}
