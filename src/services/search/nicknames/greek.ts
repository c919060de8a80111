export const GREEK_NAMES = `
aikaterini ekaterini: katerina katina kaiti
alexandros: alekos alexis alex
anastasia: tasia tasoula natasa sia
anastasios: tasos
angeliki aggeliki: kiki angela
antonios: antonis tony
apostolos: tolis
aristotelis, aristeidis: aris telis
athanasios: thanasis thanos sakis nasos
charalampos charalambos haralambos: babis haris lambros
christos hristos: chris takis
despoina despina: depy
dimitra: mitsi demi
dimitrios demetrios: dimitris mitsos mimis takis jim
dionysios: dionysis sakis dennis
efstathios: stathis
efstratios: stratos
efthymios efthymia: thymios makis efi
eirini irini: rena
eleftherios: lefteris
eleftheria: ria
eleni: lena nitsa
emmanouil: manolis manos
evangelia: litsa vangelio eva
evangelos: vangelis
fotios, foteini fotini: fotis fofo
georgios: giorgos yorgos george
georgia: gogo
gerasimos: makis
grigorios: grigoris
ioanna: gianna yanna
ioannis: giannis yannis yiannis yanni john
konstantina: dina nantia
konstantinos constantinos: kostas kostis dinos gus
kyriaki kyriakos: kiki koula
michail: michalis
nikolaos: nikos nikolas nick
panagiota: giota yiota pola
panagiotis panayiotis: panos takis notis pete
paraskevi: voula vivi evi
sotirios: sotiris
spyridon: spyros spiro
stavroula: voula roula
stylianos styliani: stelios stella
theodoros: thodoris theo
vasileios vasilios: vasilis vasos bill
vasiliki: vaso vicky kiki
`;
