import { extractPlayers, parseRosterFile, parseRosterText } from '..';

const extractFromText = (text) => extractPlayers(parseRosterFile(new TextEncoder().encode(text)).value);

function formatPlayerRow({ fields }) {
    const { number = '?', name, positions, bats = '', throws = '' } = fields;
    return `${number} ${name} ${positions.join('/')} ${bats}${throws}`.trim();
}

test.each([
    ['commas', 'No.,Player,Pos\n3,"Bo Hart, Jr.",ss/2b\n0,Ivy Cole,P', ['3 Bo Hart, Jr. SS/2B', '0 Ivy Cole P']],
    [
        'a Windows file',
        '\ufeffsep=;\r\nOwls 2027;;\r\n;;\r\nNÚMERO;Nombre;Apellidos\r\n7,0; Íker ;Gil Ruiz\r\n',
        ['7 Íker Gil Ruiz'],
    ],
    ['formatted numbers', 'Name;#\nBo Hart;1,20E+01\nAl Poe;="07"\nIvy Cole;No. 8', ['12 Bo Hart', '7 Al Poe', '8 Ivy Cole']],
    ['spaces around quotes', 'Name, #\n "Bo Hart, Jr." , 3', ['3 Bo Hart, Jr.']],
    ['Japanese', 'No\t背番号\t姓\t名\t守備位置\t投打\n1\t１０\t佐藤\t湊\t投手・外野手\t右投左打', ['10 佐藤 湊 P/LF/CF/RF LR']],
    ['Korean', '배번,성,이름,포지션,투타\n5번,최,도윤,유격수,우투양타', ['5 최도윤 SS SR']],
    ['Chinese', '背號，球員姓名，守備位置\n9，林承恩，游擊手', ['9 林承恩 SS']],
    ['hands in words', 'Jugador;Batea;Lanza\nLuz Paz;ZURDA;derecha', ['? Luz Paz  LR']],
    ['one column for both hands', 'Name,B/T\nBo Hart,L/R', ['? Bo Hart  LR']],
    ['two position columns', 'Name,Secondary Position,Primary Position\nBo Hart,1st base,Catcher', ['? Bo Hart C/1B']],
    ["parents' columns", "Name,Contact,Child's Name,Jersey Size,Jersey #\nPat Hart,55,Bo Hart,12,3", ['3 Bo Hart']],
    ['positions under Role', 'Name,Role\nBo Hart,SS\nIvy Cole,1B\nAl Poe,C', ['? Bo Hart SS', '? Ivy Cole 1B', '? Al Poe C']],
    ['cells without headers', '3\tBo\tHart\tSS\n8\tIvy\tCole\tC', ['3 Bo Hart SS', '8 Ivy Cole C']],
    ['unknown headers', 'Joueur;Maillot\nBo Hart;3\nIvy Cole;8', ['3 Bo Hart', '8 Ivy Cole']],
    ['one column', 'Players:\nBo Hart\n"Al Poe, Jr."', ['? Bo Hart', '? Al Poe, Jr.']],
    [
        'a chat list',
        'Owls 12U\n- #3 Bo Hart\n2) Ivy Cole #8\nAl Poe - 14 (3B, P)\nSam C\n１８田中 蓮\n김하준 4번 투수',
        ['3 Bo Hart', '8 Ivy Cole', '14 Al Poe 3B/P', '? Sam C', '18 田中 蓮', '4 김하준 P'],
    ],
    ['a copied message', '[4/3/27, 6:02 PM] Dan: #3 Bo Hart\n⚾ Al Poe 4', ['3 Bo Hart', '4 Al Poe']],
    ['a list with a title', 'Owls roster\n3 Bo Hart\nAl Poe', ['3 Bo Hart', '? Al Poe']],
    ['leading positions', 'SS Bo Hart 3\nP - Al Poe\nC J Cole', ['3 Bo Hart SS', '? Al Poe P', '? C J Cole']],
    ['columns aligned with spaces', 'Number  Name     Pos\n3       Bo Hart  SS', ['3 Bo Hart SS']],
    ['numbers in the name column', 'Player,Position\n#3 Bo Hart,SS\nAl Poe (4),C', ['3 Bo Hart SS', '4 Al Poe C']],
    ['unquoted commas', 'Name,Pos,#\nAl Poe, Jr.,1B,4\nBo Hart,SS, 2B,3', ['4 Al Poe, Jr. 1B', '3 Bo Hart SS/2B']],
    ['a section of coaches', '#,Name\nCoaches\n,Dan Lee\nPlayers\n,Bo Hart', ['? Bo Hart']],
    ['last names first', 'Name,#\n"Hart, Bo",3\n"Poe, Al, Jr.",4', ['3 Bo Hart', '4 Al Poe, Jr.']],
    ['one line', '3 Bo Hart, 8 Ivy Cole, Al Poe', ['3 Bo Hart', '8 Ivy Cole', '? Al Poe']],
])('parses %s', (_description, text, expectedPlayers) => {
    expect(extractFromText(text).playerRows.map(formatPlayerRow)).toEqual(expectedPlayers);
});

test.each([
    ['header', 'Name,#,Type'],
    ['staff', 'Pat Hart,,Coach'],
    ['duplicate', 'BO HART,3,Player'],
    ['noName', ',5,'],
    ['nameTooLong', `${'A'.repeat(61)},5,`],
    ['totals', 'Total,3,'],
    ['totals', 'Total players: 1'],
])('skips a row with the reason "%s"', (expectedReason, row) => {
    const { skippedRows } = extractFromText(`Name,#,Type\nBo Hart,3,Player\n${row}`);
    expect(skippedRows.map(({ reason }) => reason)).toEqual([expectedReason]);
});

test('lists a title row as skipped', () => {
    expect(extractFromText('Owls 2027\nName,#\nBo Hart,3').skippedRows).toEqual([{ text: 'Owls 2027', reason: 'header' }]);
});

test('keeps the raw text of a number that is out of range', () => {
    const [playerRow] = extractFromText('Name,#\nBo Hart,103').playerRows;
    expect(playerRow.fields.number).toBeUndefined();
    expect(playerRow.rawNumber).toBe('103');
});

test('reports unrecognized positions and hands', () => {
    const [playerRow] = extractFromText('Name,Pos,Bats\nBo Hart,SS/rover,maybe').playerRows;
    expect(playerRow.unrecognizedTokens).toEqual(['rover', 'maybe']);
});

test.each([
    ['a schedule', 'noNameColumn', 'No,day,time,field\n1,Sat,9:30,North\n2,Sun,11:00,South'],
    ['a table without names', 'noNameColumn', 'Number\tPosition\n4\tSS'],
    ['headers without rows', 'empty', 'Name,Number\n,,\n'],
    ['an unmatched quote', 'unmatchedQuote', 'Name,Number\n"Bo Hart,3\nIvy Cole,8'],
    ['a table of 501 rows', 'tooManyRows', `Name,Number\n${'Bo Hart,3\n'.repeat(501)}`],
    ['a list of 200,000 lines', 'tooManyRows', 'Bo Hart\n'.repeat(200_000)],
    ['more than 2 MB', 'tooLarge', 'x'.repeat(2_100_000)],
])('rejects %s with the error "%s"', (_description, expectedError, text) => {
    expect(parseRosterText(text)).toEqual({ error: expectedError });
});

test.each(['latin1', 'utf16le'])('rejects a file encoded as %s', (encoding) => {
    expect(parseRosterFile(Buffer.from('Name\nJosé Peña', encoding))).toEqual({ error: 'invalidEncoding' });
});
