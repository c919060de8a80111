export const ITALIAN_NAMES = `
alberto umberto roberto: berto
alessandra, alessia: ale sandra
alessandro, alessio: ale sandro alex
alfonso: fofò
angelo: lino
antonella, antonietta: nella anto etta
antonio antonino: toni tonio nino totò tonino
beatrice: bea bice
benedetta, benedetto: bene betta
calogero: lillo
carmelo, carmela: melo melina
caterina: cate rina
concetta: cettina tina titti
cosimo: mino
daniele: dani lele
domenico: mimmo nico dom
donatella: dona
edoardo: edo dado
eleonora: ele nora
elisabetta: betta elisa eli
emanuele, emanuela: manu lele
enrico: rico chicco
federico, federica: fede chicca
ferdinando: nando
filippo: pippo
filomena: mena
francesca: franca fra checca
francesco: franco checco ciccio cesco fra
gabriele: gabri lele
gaetano: tano
gennaro: rino
giacomo, jacopo: mino lapo
gianluca: gian luca
giambattista: titta
giorgio, giorgia: gio
giovanna: gianna vanna
giovanni: gianni nanni vanni gio nino
giulia giuliana: giuli giulietta
giuseppe: beppe peppe pino peppino geppe
giuseppina: pina giusy
guglielmo: elmo
leonardo: leo nardo
lorenzo: renzo enzo lollo
ludovico, ludovica: ludo vico
luigi: gigi gino
luigia: gina
maddalena: lena
margherita: rita marghe
massimiliano, massimo: max massi
matteo, mattia: teo
michele: lino miki
nicola, niccolò nicolò: nico cola
pasquale: lino
pietro: piero pierino
raffaele, raffaella: raffa lello lella
riccardo: ricky
rosario: saro
salvatore: salvo totò turi tore sal
sebastiano: seba iano
simone, simona: simo
stefano, stefania: ste stefi
tommaso: maso tommi
valentino, valentina: vale tino tina
vincenzo: enzo vince cenzo
vincenza: enza
vittorio, vittoria: vito vitto
`;
