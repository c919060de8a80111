export const SPANISH_NAMES = `
adolfo: fito
adrián, adriana: adri
agustín, agustina: agus tino tina guti
alberto: beto berto tito
alejandra: ale alex jandra sandra
alejandro: ale alex jandro jano alejo
alfonso alonso: poncho fonso foncho
alfredo: fredo fredy
alicia: licha ali
álvaro: alvarito varo
ana: anita
andrés: andresito andy
ángel ángeles, ángela: gelo angelito angelita geli
antonia, antonella: toña toñi anto
antonio: toño toni tono tony
araceli: cheli ara
armando: mando
arturo: turo
asunción: asun chon
bautista: bauti
beatriz: bea beti ticha
benjamín: benja
bernardo: berna nardo
camila, camilo: cami mila milo
candelaria, candela: cande
carlos: carlitos charly lito caloy
carmen: carmencita carmina menchu mamen
carolina: caro lina
catalina: cata cati lina
cecilia: ceci chila
concepción: concha conchita conchi
constanza: coni cony
consuelo: chelo
cristina, cristian: cris
cristóbal: cris tobal
dolores: lola loli lolita
eduardo: lalo edu guayo
emilio emiliano: emi milo
encarnación: encarna encarni
enrique: quique kike
ernesto: neto
esperanza: espe pera lancha
esteban: tebi
estefanía: estefi fani tefi
eugenia, eugenio: euge geno queña
ezequiel: eze cheque
facundo: facu
federico: fede quico lico
felipe: pipe feli
fernanda: fer nanda
fernando: fer nando nano
florencia: flor
francisca: paca paquita pancha fran
francisco: paco pancho fran curro cisco kiko chico paquito frank
gabriel, gabriela: gabi gabo
gerardo: gera lalo
gonzalo: gonza chalo gonzo
graciela: chela
gregorio: goyo
guadalupe: lupe lupita pita guada
guillermo: memo guille willy
gustavo: tavo gus
héctor: teto tito
humberto, gilberto, norberto, rigoberto, heriberto: beto berto
ignacio: nacho iñaki
ignacia: nacha
inmaculada: inma
isabel: isa chabela chabeli chavela
isidro: chilo
ismael: isma
javier xavier: javi xavi
javiera: javi
jesús: chuy chucho chus suso
jimena ximena: jime xime mena
joaquín: quino ximo joaco
jorge: coque koke
josé: pepe chepe pepito cheo joselito
josé-luis: joselu pepelu
josé-manuel: josema
josé-maría: chema josema
josefa josefina: pepa pepita fina chepa
juan: juanito juancho
juan-carlos: juanca
juan-josé: juanjo
juan-manuel: juanma
juan-pablo: juampa juampi
juana: juanita juani nita
julieta: juli
lautaro: lauti
leonardo, leonel, leandro: leo
leopoldo: polo
leticia: leti
lorena: lore
lorenzo: lencho
lourdes: lulú
lucía: luci lu
luis: lucho luisito güicho wicho
luz: lucha lucita
macarena: maca
magdalena: magda malena
manuel: manolo manu lolo meme manny
manuela: manu manoli
marcela, marcelo: marce chelo
margarita: marga rita mago
maría: mari maruja marita
maría-del-carmen: maricarmen mamen
maría-elena: malena marilena
maría-fernanda: mafer marifer
maría-isabel: maribel marisa
maría-josé: majo coté
maría-luisa: marisa malú
maría-soledad: marisol
maría-teresa: maite mayte
martín: tincho
mateo: teo
matías: mati
mauricio: mau
maximiliano, máximo: maxi max
mercedes: merche meche mercy
miguel: migue miguelito miki
montserrat monserrat: montse monse
natalia: nati
nicolás: nico colás
octavio: tavo
osvaldo oswaldo: valdo ozzy
pablo: pablito
patricia, patricio: pati pato
paula paulina paola: pau pao
pedro: perico pedrito
pilar: pili
rafael: rafa rafi
ramón: moncho mon
refugio: cuca cuco
remedios: reme
ricardo: ricky richi rico
roberto: beto berto tito rober
rocío: chío ro
rodolfo: fito rudy
rodrigo: rodri rigo ruy
rosa: rosita
rosario: charo chayo
salvador: chava salva sal
santiago: santi chago yago tiago
sebastián: sebas seba
sergio: checo
silvia: chiva
socorro: coco
sofía: sofi
soledad: sole sol chole
susana: susi
teresa: tere teresita
tomás: tomi
trinidad: trini
valentina, valeria, valentín: vale
verónica: vero
vicente: chente
victoria: vicky toya
yolanda: yoli
gonzález gonzales
jiménez giménez ximénez
vázquez vásquez
`;
