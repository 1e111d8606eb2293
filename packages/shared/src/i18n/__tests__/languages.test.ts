import { matchLanguage } from '..';

test.each([
    [['ko-KR'], 'ko'],
    [['es-419'], 'es'],
    [['ja_JP'], 'ja'],
    [['zh-Hant'], 'zh-TW'],
    [['zh-TW'], 'zh-TW'],
    [['zh-HK'], 'zh-TW'],
    [['zh-MO'], 'zh-TW'],
    [['zh-Hans-HK'], 'en'],
    [['zh-CN'], 'en'],
    [['fr-FR', 'es-MX'], 'es'],
    [[], 'en'],
])('a device set to %j gets %s', (tags, language) => {
    expect(matchLanguage(tags)).toBe(language);
});
