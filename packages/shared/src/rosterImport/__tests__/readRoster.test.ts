import { listPlayers, readRosterFile, readRosterText } from '..';

const listing = (text) => listPlayers(readRosterFile(new TextEncoder().encode(text)));
const brief = ({ fields: { number = '?', name, positions, bats = '', throws = '' } }) =>
    `${number} ${name} ${positions.join('/')} ${bats}${throws}`.trim();

test.each([
    ['commas', 'No.,Player,Pos\n3,"Bo Hart, Jr.",ss/2b\n0,Ivy Cole,P', ['3 Bo Hart, Jr. SS/2B', '0 Ivy Cole P']],
    [
        'a Windows file',
        '\ufeffsep=;\r\nOwls 2027;;\r\n;;\r\nNÚMERO;Nombre;Apellidos\r\n7,0; Íker ;Gil Ruiz\r\n',
        ['7 Íker Gil Ruiz'],
    ],
    ['spaces around quotes', 'Name, #\n "Bo Hart, Jr." , 3', ['3 Bo Hart, Jr.']],
    ['Japanese', 'No\t背番号\t姓\t名\t守備位置\t投打\n1\t１０\t佐藤\t湊\t投手・外野手\t右投左打', ['10 佐藤 湊 P/LF/CF/RF LR']],
    ['Korean', '배번,성,이름,포지션,투타\n5번,최,도윤,유격수,우투양타', ['5 최도윤 SS SR']],
    ['Chinese', '背號，球員姓名，守備位置\n9，林承恩，游擊手', ['9 林承恩 SS']],
    ['hands in words', 'Jugador;Batea;Lanza\nLuz Paz;ZURDA;derecha', ['? Luz Paz  LR']],
    ['one column for both hands', 'Name,B/T\nBo Hart,L/R', ['? Bo Hart  LR']],
    ['two position columns', 'Name,Secondary Position,Primary Position\nBo Hart,1st base,Catcher', ['? Bo Hart C/1B']],
    ["parents' columns", "Name,Contact,Child's Name,Jersey Size,Jersey #\nPat Hart,55,Bo Hart,12,3", ['3 Bo Hart']],
    ['positions under Role', 'Name,Role\nBo Hart,SS\nIvy Cole,1B\nAl Poe,C', ['? Bo Hart SS', '? Ivy Cole 1B', '? Al Poe C']],
    ['cells without headings', '3\tBo\tHart\tSS\n8\tIvy\tCole\tC', ['3 Bo Hart SS', '8 Ivy Cole C']],
    ['unknown headings', 'Joueur;Maillot\nBo Hart;3\nIvy Cole;8', ['3 Bo Hart', '8 Ivy Cole']],
    ['one column', 'Players:\nBo Hart\n"Al Poe, Jr."', ['? Bo Hart', '? Al Poe, Jr.']],
    [
        'a chat list',
        'Owls 12U\n- #3 Bo Hart\n2) Ivy Cole #8\nAl Poe - 14 (3B, P)\nSam C\n１８田中 蓮\n김하준 4번 투수',
        ['3 Bo Hart', '8 Ivy Cole', '14 Al Poe 3B/P', '? Sam C', '18 田中 蓮', '4 김하준 P'],
    ],
    ['one line', '3 Bo Hart, 8 Ivy Cole, Al Poe', ['3 Bo Hart', '8 Ivy Cole', '? Al Poe']],
])('reads %s', (_kind, text, players) => {
    expect(listing(text).players.map(brief)).toEqual(players);
});

test('says why each other row was skipped, and what it did not understand', () => {
    const rows = [
        'Owls',
        'Name,#,Type,Pos',
        'Bo Hart,103,Player,rover',
        'Pat Hart,,Coach,',
        'Name,#,Type,Pos',
        'Al Poe,4,,',
        'Al Poe,4,,',
        ',5,,',
        'Total,3,,',
    ];
    const { players, skipped } = listing(rows.join('\n'));
    expect(skipped.map(({ reason }) => reason)).toEqual(['heading', 'staff', 'heading', 'repeated', 'noName', 'totals']);
    expect(players[0]).toEqual({ row: 0, fields: { name: 'Bo Hart', positions: [] }, numberAsWritten: '103', unknown: ['rover'] });
});

test.each([
    ['notARoster', 'No,day,time,field\n1,Sat,9:30,North\n2,Sun,11:00,South'],
    ['notARoster', 'Number\tPosition\n4\tSS'],
    ['empty', 'Name,Number\n,,\n'],
    ['openQuote', 'Name,Number\n"Bo Hart,3\nIvy Cole,8'],
    ['tooManyRows', `Name,Number\n${'Bo Hart,3\n'.repeat(501)}`],
    ['tooManyRows', 'Bo Hart\n'.repeat(200_000)],
    ['tooLarge', 'x'.repeat(2_100_000)],
])('refuses with "%s" (%#)', (refusal, text) => {
    expect(readRosterText(text)).toBe(refusal);
});

test.each(['latin1', 'utf16le'])('a %s file is refused, not garbled', (encoding) => {
    expect(readRosterFile(Buffer.from('Name\nJosé Peña', encoding))).toBe('encoding');
});
