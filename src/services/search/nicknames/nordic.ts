export const NORDIC_NAMES = `
aleksanteri: santeri santtu
anders: ante adde
anna: annika
antero: antti
bengt: benke
birgitta: britt britta gittan berit
björn bjørn: nalle bjarne
bo: bosse
cecilia: cilla sissel silje
charlotta: lotta
elisabet: lisa lis lise bettan liisa
erik eirik: jerker erkki eero
fredrik: fredde
gudrun guðrún, gunilla: gunna gun
guðmundur: gummi
gustaf gustav: gösta gurra
hans: hasse
henrik: henke heikki
jan: janne
joakim: jocke kim
johannes, juhani: hannu juha jussi jukka juho
jón: nonni
karl: kalle
katarina katariina: kajsa karin kaisa kati katri
katrine: trine
kristina kristine: stina stine kerstin kicki kirsti
kristoffer: stoffe
lars, lauri: lasse
leif: leffe
magnus magnús: mange maggi måns
margareta margrethe: greta märta mette maggan merete
maria: maja mia
mikael: micke mikko mika
nils: nisse
olof olaf olav: olle ola ole
ólafur: óli
per, peter: pelle
sigurður sigurd, sigríður sigrid: siggi sigge sigga siri
sofia: fia
susanna: sanna sussi
sven: svenne
tobias, torbjörn: tobbe
ulf: uffe
ulrika: ulla
vilhelm: ville
`;
