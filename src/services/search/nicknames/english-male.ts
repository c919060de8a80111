export const ENGLISH_MALE_NAMES = `
aaron aron arron: ron ronnie ari erin
abel: abe ab eb ebbie
abijah: ab bige
abner: ab abbie
abraham abram: abe bram ab
absalom: ab abbie app
adam: ad addy ade edie
adelbert: del bert albert delbert
adolph adolf adolphus: dolph ado
adrian adrien: ade adie rian
aidan aiden ayden aden: ade
alan allan allen alun: al
alastair alistair alasdair alister: al ali ally
albert: al bert bertie albie
alden: al denny
alexander alexandre: alex al alec xander zander lex sandy sasha alick ander eck
alfred: al alf alfie fred freddy
alonzo alonso: al lon lonnie lonzo zo
aloysius: al lou
alphonse alphonso: al alf fonzie
alvin: al vin alvie
ambrose: amby brose
anderson: andy sonny ander
andrew: andy drew dre
angus: gus
anthony antony: tony ant anton
archibald: archie arch baldie
archer: archie
arnold: arnie arn
arthur: art artie
asher: ash
ashton: ash
atticus: atti
augustus august augustin augustine: gus augie austin
austin austen: aus
barnabas barnaby: barney
bartholomew: bart barty bat barth mees
baxter: bax
beckett, beckham: beck becks
benedict, bennett: ben benny
benjamin: ben benny benji benjy jamie
benson, benton, bentley: ben benny
bernard barnard: bernie barney bern berney
bertram, bertrand: bert bertie
bradford: brad ford brady
bradley: brad lee
braden brayden braeden: brady bray
brandon branden: bran brand brandy
braxton: brax
brendan brendon brenden, brennan: bren
brenton: brent
brian bryan, bryant: bri
broderick: brody brady rick ricky rod
bryson: bryce
byron: ron ronnie
caleb kaleb: cal cale
callum calum, callan callahan: cal
calvin: cal vin vinny
camden: cam
cameron kameron camron: cam ron ronnie
campbell: cam
carl karl: charlie
carlton carleton: carl
cassius: cash cass
cecil: cece
cedric cedrick: ced rick ricky
chadwick: chad
chancellor, chauncey: chance chan
chandler: chan
charles: charlie chuck chas chaz chip chick carl chucky
chester: chet
christian kristian cristian: chris kit
christopher kristopher cristopher kristoffer: chris kit topher kester christy
clarence: clare clair
clayton: clay
clement: clem
cleveland: cleve
clifford: cliff ford
clifton: cliff tony
clinton: clint
coleman, colton, colby: cole colt col
colin collin: col cole
connor conor conner: con
conrad konrad: con connie kurt
constantine: con connie gus dean
cooper: coop
cornelius: neil con connie corny niel
curtis kurtis: curt
cuthbert: bert
cyrus, cyril: cy
dalton: dal
damian damien damon: dame
daniel: dan danny dani
darrell darryl daryl: darry
darren darrin: daz
david: dave davey davy day
declan: dec
delbert: del bert
demetrius: demi dee meech
dennis denis, dennison: den denny
derek derrick derick: rick ricky del eric
desmond: des dez desi
devin devon devan: dev
dexter: dex
dominic dominick dominik domenic: dom nick nicky
donald: don donnie dony
donovan: don donnie van
douglas: doug dougie
dudley: dud
duncan: dunk
dustin: dusty
dwayne dewayne duane: wayne
dylan dillon: dyl
ebenezer: eb eben ebbie ben
edgar: ed eddie
edison: ed eddie
edmund edmond: ed eddie ned ted
edward: ed eddie ted teddy ned ward
edwin: ed eddie ned win
egbert elbert: bert
eleazar: eli lazar
elias: eli lias lee
elijah: eli lige
elisha: eli lish
elliot elliott eliot: eli el
ellsworth, elwood: el woody
elmer: el
emerson: em sonny
emmanuel emanuel immanuel: manny manuel manu
emmett: em
ephraim: eph
erasmus: raze rasmus
eric erik erick: rick ricky
ernest earnest: ernie ern
eugene: gene
eustace: stacy
evan: ev
everett: ev rhett
ezekiel: zeke ez
ezra: ez
fabian: fab
ferdinand: ferdie fred freddie nando
fergus, ferguson: fergie gus
finley finlay, finnegan finnian, fintan: finn
fitzgerald, fitzpatrick: fitz gerry
fletcher: fletch
francis: frank frankie fran
franklin franklyn: frank frankie
frederick frederic fredrick fredric: fred freddie fritz rick ricky erick derick
gabriel: gabe gabby
gareth: gaz gary
garrett garret, garrison, garfield: gary gare rhett
geoffrey jeffrey jeffery: jeff geoff
george: georgie geordie geo
gerald jerald, gerard: gerry jerry ged
gideon: gid
gilbert: gil bert gib wilber
gordon: gord gordy
graham graeme: gray
grayson greyson: gray grey
gregory gregor: greg
griffin griffith: griff
gustav gustave gustavus: gus
hamilton: ham
harold: hal harry
harrison, harris: harry
harvey: harv
henry: hank harry hal hen
herbert: herb herbie bert
herman: harman dutch
hezekiah: hez kiah hy
hiram: hy
horace, horatio: horry
howard: howie hal ward
hubert: hugh bert hub
hudson: hud
hugh: hughie huey hugo
humphrey: humph
ian iain: john
ignatius: iggy nace nate
irving irvin ervin, irwin erwin: irv erv
isaac isaak izaak issac: ike zac zack izzy zeke
isaiah: izzy zay ike
isidore isadore: izzy dore
israel: izzy
jackson jaxon jaxson: jack jax
jacob jakob: jake jay coby jaap
jaden jayden jaiden, jaylen jalen: jay
james: jim jimmy jamie jem jimbo jay
jameson jamison: jamie james
jared jarrod jarred: jerry jay
jason jayson: jay jase jace
jasper casper: jas jaz cap
jebediah: jeb
jedediah jedidiah: jed diah
jefferson: jeff sonny
jeremiah jeremy: jerry jem jez jere miah
jerome: jerry rome
jesse: jess
joel: joe joey
john jon: jack johnny jock ian
jonathan jonathon johnathan johnathon: jon john jonny nathan jono jonty
jordan jordon: jordy judd
joseph josef: joe joey jos jody
joshua: josh jos joe
josiah: joe jos siah si
judson, judah: jud jude
julian julien, julius: jules jule
junior: jr june junie
justin, justus: jus
kendall, kendrick: ken kenny rick
kenneth: ken kenny kendrick
kevin: kev
kimball: kim
kingsley, kingston: king
kyle kyler: ky
lachlan: lachie lockie
lafayette: fate laffie
lamont: monty
lancelot: lance
landon: lan lanny
lawrence laurence: larry laurie lon lonny lorne lorry lars
lemuel: lem
leland: lee
lennox, lennon: len lenny
leonard: leo len lenny leon lineau
leonidas, leon: leo lee
leopold: leo poldi
leroy: lee roy
lester: les
levi: lee
lincoln: link linc
lionel: leo leon
llewellyn: lew lyn
louis lewis: lou louie lew
lucas lukas, lucius, lucian: luke luc lou
luther: luke
maddox: mads
malachi: mal kai
malcolm: mal mac malc
marcus markus, marc mark: marky marc mark
marshall: marsh
martin martyn: marty mart
marvin: marv
mason: mase mace
matthew mathew: matt matty thias
matthias mathias: matt thias thys
maurice morris: mo maury morey reece
maverick: mav rick
maximilian maximillian, maximus maxim, maxwell: max maxie
melvin, melville: mel
mervin mervyn: merv
michael micheal: mike mikey mick mickey micah mitch
milton: milt
mitchell mitchel: mitch
montgomery, montague: monty gum
mortimer, morton: mort morty
moses: mo mose moss
nathan: nate nat
nathaniel nathanael: nate nat nathan natty than
neil neal niall: neely
nelson: nels
neville: nev
newton: newt
nicholas nicolas nickolas nikolas: nick nicky nico cole claas klaus
nicodemus: nick nico
nigel: nige
norbert: norb bert
norman: norm
obadiah: obie obed diah
octavius octavian: tavi tave
oliver: ollie ol noll
orlando: lando roland
orville: orv
oscar oskar: oz ozzy ossie
oswald, osborne, osmond: oz ozzy waldo ossie
otis: ode ote
patrick: pat paddy patsy rick pate
paul: paulie
paxton: pax
percival: percy perce
peregrine: perry
peter: pete petey
philip phillip: phil pip flip
phineas: finn phin
prescott: scott scotty pres
preston: pres
quentin quinton quintin, quincy: quinn quint
randall randal, randolph: randy rand dolph
raphael rafael: raph rafe ralph
raymond raymund: ray
reginald: reg reggie rex naldo renny
reuben ruben: rube ben
reynold: rey renny
richard: rich richie rick ricky dick dickie dickon
robert: bob bobby rob robbie bert robin dob hob dobbin rab
roderick: rod roddy rick ricky erick rory
rodney: rod roddy
roger rodger: rog rodge hodge rod
roland rowland: rollie rolly lanny orlando
roman, romeo: rome
ronald: ron ronnie naldo
roosevelt: rosie
roscoe: ross
rudolph rudolf: rudy dolph rolf
russell russel: russ rusty
samson sampson: sam sonny
samuel: sam sammy
scott: scotty
sean shaun shawn: shane
sebastian sebastien: seb sebby bastian bash baz
seymour: sy morey
sheldon shelton: shelly shel don tony
sherman: sherm
sidney: sid
sigmund, siegfried sigfrid: sig ziggy
silas: si
simon simeon: si sim sion
solomon: sol solly saul sal zolly
spencer: spence
stanley, stanford: stan
stephen steven stephan: steve stevie steph
stuart stewart: stu stew
sullivan: sully van
sylvester: sly syl vester si sy
terence terrence terrance, terrell: terry tel
thaddeus: thad tad ted
theodore: theo ted teddy
theophilus, theobald: theo ophi
thomas tomas: tom tommy thom tam
timothy: tim timmy
tobias: toby bias
travis: trav
trenton: trent
trevor: trev
tristan tristen tristram: tris
tucker: tuck
tyler, tyrone, tyson, tyrell, tyrese: ty
ulysses: uly
uriah: uri riah
valentine: val felty
vernon: vern
victor viktor: vic
vincent, vinson: vince vin vinny vic
virgil: virg gil
wallace: wally
walter: walt wally wat
washington: wash
webster: webb
wendell: dell
wesley westley, weston: wes west
wilbur wilbert wilber: will willie bert
wilfred wilfrid: wilf will willie fred
willard, willis, wilson, wilmer: will willie bill
william: bill will billy willie liam wills
winfield, winston, winthrop: win winnie
woodrow: woody wood drew
xavier zavier: xavi zay xav
zachary zachery zackary zachariah zechariah: zach zack zak zacky zeke
zebulon, zebediah, zebedee: zeb
zedekiah: zed
`;
