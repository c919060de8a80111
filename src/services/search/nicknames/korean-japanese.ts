/** Romanizations of Korean surnames and given-name syllables, then of Japanese names. */
export const KOREAN_AND_JAPANESE_NAMES = `
an ahn
bae pae bai
baek paek paik baik back
bang pang
byun byeon pyon
cho jo joh
choi choe chey
chun cheon chon
do doh
eom um uhm
eun un
gil kil
gong kong
gu koo ku goo
gyu kyu
han hahn
hee hui hi
heo huh hur ho
hwang whang
hyun hyeon hyon
hyung hyeong
hyuk hyeok
jang chang
jeon jun chun chon
jeong jung chung chong cheong
ji chi jee
jin chin
joo ju chu choo
joon jun
hoon hun
kang gang
ki gi kee
kim gim
ko go koh goh
kwak gwak kwack
kwang gwang
kwon gwon kweon
kyung gyeong kyong kyoung
lee yi rhee ri rhie
lim im rim yim
moon mun
myung myeong myong
na ra nah
noh no roh ro
oh o
park pak bak bahk
ryu yoo yu ryoo you
seo suh so
seok suk sok
seon sun
seong sung song
seung sung
shim sim
shin sin
son sohn
soo su
suh sur
woo u wu
wook uk
yang ryang
yeo yuh
yeon yun youn
yoon yun youn
young yeong yong
endo endou endoh
goto gotou gotoh
inoue inouye
ito itou itoh
kato katou katoh
kondo kondou kondoh
kota kouta
ono ohno oono
ota ohta oota
ryo ryou
saito saitou saitoh
sato satou satoh
shota shouta
sota souta
taro tarou
yuki yuuki
yuto yuuto
`;
