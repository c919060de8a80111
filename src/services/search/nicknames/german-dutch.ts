export const GERMAN_AND_DUTCH_NAMES = `
adelheid: heidi aleid
adriaan adrianus: adri arie aad ad janus
andreas andries: andi dries
anna: anke antje anneke anja anni
anton antoon antonius: toni ton toon teun twan
barbara: bärbel babsi
bernhard: bernd benno
brigitte birgit: gitta gitte britta biggi
christiaan, christoph: chris stoffel
cornelia: conny nele neeltje corrie lia
cornelis: kees cees cor niels nelis
dietrich, diederik: dirk dieter didi
dorothea: dörte doro dora
elisabeth: liesl lisbeth liesbeth els elsa else ilse lies lieke sissi bettina
eberhard: ebbe
florian: flo
franziska: franzi ziska
franz, franciscus: franzl frans
friederike: rike frieda fritzi
friedrich, frederik: fritz frits freek fiete
gabriele: gabi
georg: jörg jürgen schorsch
gerhard, gerardus: gerd gert gerrit geert ger
gertrud geertruida: trude trudi truus geertje gerda
gijsbert: gijs
gottfried: götz friedel
heinrich, hendrik hendrikus: heinz heiner heiko henk hein rik henning
helene, magdalena: leni lene lena
henrike hendrika: heike rika hennie
hildegard: hilde
ingeborg, ingrid: inge
jacobus, jakob: jaap koos kobus cobus sjaak
joachim: achim jochen
johanna: hanna hanne hanneke janneke joke
johannes johann johan: hans hannes jan jo joop jens
josef jozef: sepp jupp jos joop jef
katharina catharina: kathi käthe katja katrin karin trijntje kaatje
konrad koenraad: kurt koen kuno
laurens lorenz: rens lenz
leonhard, leendert: leo leen
lieselotte: lilo lotte
ludwig, lodewijk: lutz lode
margarete margaretha margriet: grete gretel gretchen greet griet margit meta
maria: mieke marieke maaike mareike mitzi ria
martinus, maarten martijn: tinus tijn
matthias matthijs: matze hias thijs mats
maximilian: maxi
michael michaela: michi
nikolaus nicolaas: klaus claus klaas niek niko
petrus, pieter: piet peer
reinhard reinhold: reini
rudolf, roelof: rudi rolf ruud roel
sabine: bine
sebastian sebastiaan: basti bas bastiaan wastl
siegfried, sieglinde: sigi
stefanie: steffi
susanne: susi sanne
theodorus: theo dorus
ulrich, ulrike: uli ueli ulla
ursula: uschi ulla ursel
veronika: vroni
waltraud: traudl
wilhelm willem wilhelmus: willi wim pim
wolfgang: wolf wolfi
wouter: wout
alexander: sander lex
meyer meier maier mayer
müller mueller
schäfer schaefer
schmidt schmitt schmid
schröder schroeder
`;
