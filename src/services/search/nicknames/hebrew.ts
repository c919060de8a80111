export const HEBREW_NAMES = `
aharon: roni arik
ariel, aryeh: ari arik leib
avigail avigayil: avi gali
avraham avram: avi avrumi rami
batsheva, elisheva: sheva shevy
binyamin: beni bibi
chaim haim hayim: hymie
chana hana: chani
chava hava: chavi
daniel: dani
david dovid: dudu dudi dovi
devorah dvora: devori debbie
dov: dovi ber
efraim, efrat: efi
ehud: udi
eliezer elazar: eli lazer
eliyahu: eli
ester: esti eti
gavriel: gabi gavi
gideon: gidi
menachem: mendel mendy meni
michal: michi
miryam: miri
mordechai: moti motti mordy
moshe: moishe moshiko
nachman, nachum: nachi
netanel, natan: nati
rachel: racheli ruchi cheli
refael: rafi
reuven: ruvi
rivka rivkah: rivky riki
shimon: shimi
shlomo: shloimy momo
shmuel: shmulik muli
shoshana: shoshi shosh shana
shulamit: shuli shula
tamar: tami
tzipporah tzipora zipporah: tzipi
tzvi zvi: tzvika hershel
yaakov yakov: kobi yanky yaki
yechezkel: hezi chezky
yehoshua: shuki shia
yehuda yehudah: yudi udi
yehudit: dita
yisrael yisroel: sruli srulik
yitzhak yitzchak itzhak: itzik yitzi tzachi
yonatan yehonatan: yoni
yosef: yossi sefi
zeev: zevi velvel
`;
