/** Turkish, Persian, Armenian and Georgian names. */
export const TURKISH_AND_PERSIAN_NAMES = `
abdullah: apo
alparslan, alperen: alp
fatma: fatoş
hüseyin: hüso
ibrahim: ibo
ismail: iso
mehmet mehmed muhammet: memo
mustafa: mıstık musti
süleyman: sülo
zeynep: zeyno
alireza: ali reza
amirhossein, amirali: amir
dariush daryush darius: dari
esfandiar: esi
farzaneh, farzad: fari
fereydoun fereidoon faridun: feri
gholamreza, hamidreza, mohammadreza: reza
golnaz golnar: goli
jamshid jamshed: jami
khashayar: khashi
khosrow khosro khusrau
kourosh koorosh kurosh cyrus
manouchehr manuchehr: manu
masoud masood massoud mesut
mohammad: mamad
morteza murtaza mortaza: mori
nazanin: nazi naz
niloufar niloofar nilufar nilüfer: nilou
parisa, parvaneh: pari
shahrzad shahrazad: sherry
shirin shireen şirin
siavash siyavash, siamak: sia
soraya sorayya suraya süreyya
yasaman yasamin: yasi
harutyun: harut
hovhannes: hovik hovo
aleksandre: sandro
davit: dato
ekaterine: eka
giorgi: gio gia goga
ketevan: keti
nikoloz: nika
tamar: tamuna tako
zurab: zura
`;
