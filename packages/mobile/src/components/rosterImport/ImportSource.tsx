import type { ParseResult } from '@rosinbook/shared/parsing';
import {
    MAX_IMPORT_BYTES,
    parseRosterFile,
    parseRosterText,
    type RosterErrorCode,
    type RosterTable,
} from '@rosinbook/shared/rosterImport';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices';
import { Button, Card, Footer, ListRow, Notice, ScrollBody, TextField } from '../common';
import { pickAndParseFile, type FileErrorCode } from '../data/pickAndParseFile';

interface Props {
    text: string;
    onChangeText: (text: string) => void;
    onParsed: (table: RosterTable) => void;
}

type ErrorCode = RosterErrorCode | FileErrorCode;

export function ImportSource({ text, onChangeText, onParsed }: Props): ReactElement {
    const { t } = useTranslation();
    const { files } = useServices();
    const [initialText] = useState(text);
    const [errorCode, setErrorCode] = useState<ErrorCode>();

    const handleResult = (result: ParseResult<RosterTable, ErrorCode> | undefined): void => {
        setErrorCode(result?.error);
        if (result?.value) onParsed(result.value);
    };

    return (
        <>
            <ScrollBody narrow>
                {errorCode && <Notice tone="out" message={t(`data.import.errors.${errorCode}`)} />}
                <Card>
                    <TextField
                        label={t('data.import.paste')}
                        hint={t('data.import.pasteHint')}
                        placeholder={t('data.import.placeholder')}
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
                        onPress={() => pickAndParseFile(files, MAX_IMPORT_BYTES, parseRosterFile).then(handleResult)}
                    />
                </Card>
                <Notice icon="shield-check-outline" message={t('data.import.privacy')} />
            </ScrollBody>
            <Footer>
                <Button label={t('data.import.preview')} onPress={() => handleResult(parseRosterText(text))} />
            </Footer>
        </>
    );
}
