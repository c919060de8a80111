export const FRENCH_NAMES = `
alexandre: alex sacha
anne: annette anouk nanette ninon
antoine: toine tonio
aurélie aurélien: auré
baptiste, jean-baptiste: jb
benoît: ben
brigitte: bibi
catherine: cathy catou
charles: charlot charly
christophe: chris tophe
clémence clément, clémentine: clem
dominique: dom domi
édouard: ed doudou
élisabeth: babette lise lisette élise
émile émilie: mimile milou mimi
emmanuel emmanuelle: manu
étienne, stéphane: steph
fabien fabienne, fabrice: fab
florian, florent florence: flo
françois françoise: fanfan fanchon
frédéric frédérique: fred
geneviève: ginette gigi
gérard: gégé
grégoire: greg
guillaume: guy gui
isabelle: isa zaza
jacques: jacquot jacky
jean: jeannot
jeanne: jeannette jeannine
joséphine: fifi josette
laurent laurence: lolo
louis louise: loulou louison
ludovic, ludivine: ludo
madeleine: mado madelon
marguerite: margot margaux
marie: manon marion mariette
mathieu matthieu, mathilde: mat
maxime, maxence: max
nicolas: nico colas
nicole: colette
philippe: phil
pierre: pierrot
raphaël: raph
sébastien: seb bastien
stéphanie: steph fanny
suzanne: suzon suzette
théodore, théophile: théo
thibault thibaut: tibo
véronique: véro
`;
