/** Pinyin surnames, then their Wade-Giles, Cantonese, Hokkien and Teochew forms. */
export const CHINESE_NAMES = `
bai: pai pak
cai: tsai choi choy chua tsoi
cao: tsao tso
chen: chan tan chin
cheng: ching
cui: tsui chui
dai: tai
deng: teng tang
ding: ting
dong: tung
du: tu to toh
fang: fong
feng: fung
fu: foo
gao: kao ko
gong: kung
gu: ku koo
guan: kuan kwan
guo: kuo kwok kwek quek
han: hon
he: ho
hong: hung ang
hou: hau
hu: wu woo
huang: wong hwang ng ooi wee
jiang: chiang kong
jin: chin kam
kong: kung
kuang: kwong
li: lee lei
liang: leung leong neo
liao: liew
lin: lam lim lum
liu: lau liew low lew
lu: lo loo luk lv lyu lui
luo: lo law loh
ma: mah
mai: mak
mei: moy mui
mo: mok
ou: au
pan: poon pun phua
peng: pang
qian: chien chin
qin: chin chun
qiu: chiu yau khoo
ren: jen yam
shao: shaw siu
shen: shum sim sum
shi: shih shek sze
song: sung soong
su: so soh
sun: suen soon
tan: tam tham
tang: tong
tian: tien
wang: wong ong
wei: wai ngai
wen: man boon
wu: ng goh woo
xia: hsia
xiao: hsiao siu siew
xie: hsieh tse chia cheah
xiong: hsiung
xu: hsu tsui hui koh
xue: hsueh sit
yan: yen yim ngan
yang: yeung yeo yeoh young
yao: yiu
ye: yeh yip ip yap
yu: yee yue
yuan: yuen
zeng: tseng tsang
zhang: chang cheung cheong teo teoh chong
zhao: chao chiu chew
zheng: cheng tay teh
zhong: chung
zhou: chou chow chau chew
zhu: chu choo
zhuang: chuang chong
zou: tsou
`;
