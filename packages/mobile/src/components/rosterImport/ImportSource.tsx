import {
    MAX_IMPORT_BYTES,
    readRosterFile,
    readRosterText,
    type ImportRefusal,
    type RosterSheet,
} from '@rosinbook/shared/rosterImport';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices';
import { Button, Card, Footer, ListRow, Notice, ScrollBody, TextField } from '../common';
import { readPickedFile } from '../data/readPickedFile';

interface Props {
    text: string;
    onChangeText: (text: string) => void;
    onRead: (sheet: RosterSheet) => void;
}

type Refusal = ImportRefusal | 'unreadable';

export function ImportSource({ text, onChangeText, onRead }: Props): ReactElement {
    const { t } = useTranslation();
    const { files } = useServices();
    const [initialText] = useState(text);
    const [refusal, setRefusal] = useState<Refusal>();

    const take = (result: RosterSheet | Refusal | undefined): void =>
        typeof result === 'object' ? onRead(result) : setRefusal(result);

    return (
        <>
            <ScrollBody narrow>
                {refusal && <Notice tone="out" message={t(`data.import.refusals.${refusal}`)} />}
                <Card>
                    <TextField
                        label={t('data.import.paste')}
                        hint={t('data.import.pasteHint')}
                        placeholder={`${t('data.import.example')}\n${t('data.import.exampleTwo')}`}
                        defaultValue={initialText}
                        onChangeText={onChangeText}
                        multiline
                        numberOfLines={8}
                        autoCorrect={false}
                    />
                </Card>
                <Card rows>
                    <ListRow
                        icon="file-delimited-outline"
                        title={t('data.import.chooseFile')}
                        detail={t('data.import.fileHint')}
                        chevron
                        onPress={() => readPickedFile(files, MAX_IMPORT_BYTES, readRosterFile).then(take)}
                    />
                </Card>
                <Notice icon="shield-check-outline" message={t('data.import.privacy')} />
            </ScrollBody>
            <Footer>
                <Button label={t('data.import.preview')} onPress={() => take(readRosterText(text))} />
            </Footer>
        </>
    );
}
