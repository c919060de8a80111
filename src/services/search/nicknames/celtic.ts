export const CELTIC_NAMES = `
aisling ashling aislinn: ash
aoife: eva
bríd brighid: bridie
caoimhe keeva
ciara kiara keira kiera
ciarán kieran
cillian killian
dafydd: dai dewi
diarmuid diarmaid dermot: derry
dónal domhnall: donie
éamon éamonn: ned
eoin eoghan owen owain ewan euan
gearóid: ger
maeve méabh medb
máire: maura moira maureen
mairéad: maisie
mícheál: mick
niamh neve
oisín ossian
orla órlaith
pádraig pádraic: paddy podge paudie
rhys reece reese
róisín: ro rosie
ruairí ruaridh rory
sadhbh sive
séamus: shay hamish
siobhán shavon shivaun: shiv
tadhg teague: tim
`;
