/** Polish, Czech, Slovak, South Slavic, Hungarian and Romanian names. */
export const CENTRAL_EUROPEAN_NAMES = `
agnieszka, agata: aga
aleksander: olek alek
aleksandra: ola
alicja: ala
andrzej: jędrek
anna: ania anka anička
antoni: antek
arkadiusz: arek
barbara: basia baśka
bartłomiej, bartosz: bartek
bolesław: bolek
cezary: czarek
dariusz: darek
elżbieta: ela
franciszek: franek
grzegorz: grzesiek grześ
izabela: iza
jadwiga: jadzia iga
jakub: kuba
jan: janek jaś jasiek honza
jarosław jaroslav: jarek jarda
jerzy: jurek
joanna: asia joasia
józef: józek
katarzyna: kasia kaśka
kazimierz: kazik
krystyna: krysia
krzysztof: krzysiek krzyś
maciej: maciek
magdalena: magda madzia
małgorzata: gosia małgosia
maria: marysia
mateusz: mati
mirosław miroslav: mirek miro mirko
piotr: piotrek
przemysław: przemek
radosław radoslav: radek rade rado
ryszard: rysiek
sławomir: sławek
stanisław stanislav: staszek staś standa
szymon: szymek
tadeusz: tadek
tomasz: tomek
urszula: ula
władysław: władek
włodzimierz: włodek
wojciech vojtěch: wojtek vojta
zbigniew: zbyszek
zofia: zosia
zuzanna zuzana: zuzia zuza zuzka
alžběta: běta eliška
barbora: bára
františek: franta fero
jiří: jirka
josef jozef: pepa pepík jožo
kateřina katarína: katka káťa
markéta: maky
ondřej: ondra
tereza: terka
václav: vašek venca
vladimír: vláďa vlado
aleksandar: saša aca aco sasho
branislav, branimir: branko bane
dimitar: mitko
dragoslav, dragomir, dragan: drago
đorđe djordje: đole djole
georgi: gosho zhoro
hristo: itso
ivan: ivo ivica
jelena: jeca jela
josip: joso joško
ljubomir: ljubo
milan, miloš, miodrag: mića miša mile
nikola: niko nidža
slobodan: boban sloba
tomislav: tomo
zvonimir: zvonko
andrás: bandi andris
erzsébet: erzsi bözsi
ferenc: feri
gábor: gabi
gergely: gergő
györgy: gyuri
istván: pista pisti
jános: jancsi jani
józsef: józsi jóska
katalin: kati kata
lászló: laci
mihály: misi
miklós: miki
sándor: sanyi
tamás: tomi
tibor: tibi
zoltán: zoli
zsófia: zsófi
zsuzsanna: zsuzsa zsuzsi
alexandru: sandu alex
constantin: costel costin costi
cristian: cristi
dumitru: mitică
gheorghe: gigi ghiță gică
ion ioan: ionuț ionel nelu
ioana: oana
mihai, mihaela: mișu miha
nicolae: nicu
ștefan: fane
vasile: sile
`;
