export const AFRICAN_NAMES = `
abimbola: bimbo bola abi
abiodun: biodun abbey
adaeze, adaobi, adanna: ada
adebayo: bayo ade
adebola: debola bola ade
adedayo: dayo ade
adekunle, olakunle: kunle
ademola: demola ade
adeola: deola ade
adewale, olawale: wale
akosua: akos
anuoluwapo: anu
ayodele, ayodeji, ayomide: ayo dele mide deji
babajide, olajide: jide
babatunde, olatunde: tunde
boluwatife: bolu tife
busisiwe: busi
chiamaka: amaka chi
chidiebere, chidubem, chidinma: chidi dubem dinma
chimamanda: amanda
chinedu: nedu edu
chinonso, chukwunonso: nonso
chioma, chinyere: chichi chi
chukwudi: chudi
chukwuebuka: ebuka
chukwuemeka, nnaemeka: emeka
damilola, oluwadamilola: dami lola
ebunoluwa: ebun
folasade: sade shade fola
ifeanyi, ifeanyichukwu, ifeoma, ifeoluwa: ify ife
ikechukwu, ikenna: ike iyke
kehinde: kenny
kelechi: kc kele
kenechukwu: kene
kwabena: kobina kobby
kwadwo kojo
kwaku kweku
kwasi kwesi akwasi
mobolaji: bolaji
modupe: dupe
morenike, adenike: nike
ngozi: ngo
nkechi, nkemdilim, nkiruka: nke nkem kiki
nkosinathi: nathi nkosi
nokuthula: thuli
nompumelelo: mpumi
obinna, obiora: obi
ogechi, ogechukwu: oge
okechukwu: okey
olamide: ola mide
olanrewaju: lanre
olubukola, bukola: bukky
olufemi, oluwafemi obafemi: femi
olufunmilayo, funmilayo: funmi
olufunke: funke
olukayode: kayode
olusegun oluwasegun: segun
oluwabusola: busola
oluwakemi: kemi
oluwaseun: seun
oluwaseyi: seyi
oluwatobi, oluwatobiloba: tobi
oluwatosin: tosin
oluwatoyin: toyin
omolara: lara
omotola: tola
onyekachi, onyinyechi: onyeka kachi onyi
opeyemi, adeyemi: yemi ope
olayinka, adeyinka: yinka
sibusiso: sbu
simphiwe siphiwe: phiwe
siyabonga: siya
somtochukwu: somto
temitope, temiloluwa, temitayo: temi tope tayo
tewodros: teddy
thandiwe, thandeka: thandi
titilayo, titilola: titi
tochukwu: tochi
tolulope, toluwani: tolu
uchenna, uchechukwu: uche
ugochukwu, ugonna: ugo
vusumuzi: vusi
yohannes: yoni john
`;
