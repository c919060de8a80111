export const ENGLISH_FEMALE_NAMES = `
aaliyah aliyah aliya: ali liyah
abigail abigayle abbigail: abby gail abi nabby
addison addyson: addie
adelaide: addie ada adele della heidi dell
adeline adaline adelyn adalyn adelina: addie ada lena dell delia aline
adele adela: addie della dell
adriana adrianna adrienne adrianne: adri addie ana drea
agatha: aggie
agnes: aggie nessie nessa inez nancy
aileen eileen: allie lena leenie
alana alanna alaina alayna: lana lainey ali
alberta, albertine: bertie allie bert
alexandra alexandria: alex alexa lexi allie sandra sandy sasha xandra andra dria
alexis alexia, alexa: lexi lex alex
alice: allie ali elsie lisa
alicia alisha alycia: ali allie lisha licia lisa
allison alison allyson alyson: allie ali al
almira elmira: mira myra ellie
althea: thea
alyssa alissa: aly lyssa lissa al
amanda: mandy manda
amber: amby
amelia: amy millie mel mia melia lia emily
anastasia: ana stacy stasia tasia annie
andrea: andie drea andy dre
angela angelica angelina angeline angelique: angie angel ange lina
anita: nita ana
ann anne anna: annie nan nancy nanny nana
annabel annabelle annabella anabel: anna annie belle bella
annalise anneliese: anna annie lise
annette: annie nettie anna
antoinette, antonia: toni nettie netta ann tonya
arabella arabelle: bella belle ara
ariana arianna, ariel arielle ariella: ari aria ella
arlene: arly lena
ashley ashlee ashleigh, ashlyn: ash lee
athena: thena
aubrey aubree: bree aubs
audrey audra: dee audie
augusta augustina: gussie aggie tina gus
aurelia: lia ree rilly
aurora: rory rora
avery: ave
barbara: barb barbie babs bobbie bab
beatrice beatrix: bea trixie trisha trix
belinda: belle linda lindy
bernadette, bernadine, bernice: bernie detta bunny
bertha: bertie birdie bert
bethany: beth
beverly beverley: bev
blanche: bea
brenda: bren brandy
brianna briana breanna bryanna, brielle: bri bree anna
bridget bridgette brigitte brigid: bridie biddy bree brie
brittany britney brittney: britt
brooklyn brooklynn: brooke
caitlin caitlyn kaitlyn kaitlin katelyn katelynn: kate katie cait kait
calista, calliope: callie
camille camilla camila: cami millie cam mila
candace candice: candy dacey
carissa: cari rissa
carla karla: carly
carmela carmella: mel carm
caroline carolyn carolina: carrie carol caro carly lina lynn callie caddie
carol carole: carrie
cassandra kassandra: cassie cass sandra sandy
cassidy: cass cassie
catherine katherine kathryn katharine catharine cathryn: kate katie kathy cathy kat kit kitty kay kath trina rina lena cassie
cecilia cecelia cecily: cece celia cissy
celeste celestine: cel lessie tina
charity: chat
charlene: charlie char lena
charlotte: charlie lottie char lotta carly sherry
chelsea chelsey: chels
cheryl sheryl: cher sherry
chloe khloe: clo
christina kristina cristina christiana: chris tina chrissy christy kristy
christine kristine kristin kristen kirsten: chris chrissy christy tina kirsty
clara clare claire: clary
clarissa clarice: clara clare rissa cissy
claudia claudine, claudette: claud
clementine: clem clemmie tina
cleopatra: cleo
colette: coco lettie
colleen: lena
constance: connie
cora, coraline coralie, corinne corinna: cori cora
cordelia: cordy delia
cornelia: nelia nellie connie corny nelle
courtney: court corky
crystal krystal: chris crys tal
cynthia: cindy cyn thia
dakota: kota cody
daisy: margaret
danielle daniela daniella: dani elle ellie
daphne: daph daffy
darlene: darry lena
deanna deanne: dee deedee anna
deborah debra debora: deb debbie
deirdre: dee deedee
delaney: laney del
delilah: lila dell della lil
delphine: del delphi
denise: dee neecy
desiree, destiny: des desi
diana diane dianne: di didi
dolores delores: lola dolly dee lolly dell della
dominique: dom nikki
donna: dona
dora, doris, doreen: dorrie
dorothy dorothea: dot dottie dolly dora thea dodie
edith edythe: edie dee
edna: edie
edwina: eddie winnie
elaine elaina: lainie ellie
eleanor elinor eleanore eleanora: ellie nora nell nellie ella lenora ellen elaine
elena eliana elliana: ellie lena ana
elise elisa elissa eliza: ellie lisa liza elsie
elizabeth elisabeth: liz beth lizzie betty betsy eliza libby lisa liza ellie bess bessie elsie elle bette lib lizbeth
ella elle: ellie
ellen: ellie nell nellie
eloise heloise: ellie lois lou
elvira: elvie vira
emily emilie emilee: em emmy emma millie mel
emilia: emmy millie mia lia
emma: em emmy
emmeline emeline: em emma emmy millie lina
emery, emersyn: em emmy
erica erika ericka: ricki
ernestine: erna ernie tina
estelle estella: stella essie
esther, hester: essie hetty etty
ethel: ettie
eudora: dora
eugenia: genie gina jenny
eunice: nicie
euphemia: effie
eva eve: evie
evangeline evangelina: eva evie angie vangie lina
evelyn evelynn evelina: evie eve ev lynn
faith: fay
felicity felicia: flick fliss lissy fee
fiona: fi
florence: flo flossie flora florrie
frances: fran frannie frankie fanny francie sis
francesca, francine: fran frankie frannie chessie
frederica fredericka: freddie freda rickie
gabrielle gabriella gabriela: gabby ella brie elle
genevieve: gen jenny evie eve viv ginny
georgia georgina georgiana, georgette: georgie gina gigi
geraldine: gerry jerry dina
gertrude: gertie trudy gert
gillian jillian: jill gill
gloria: glory
grace, gracelyn: gracie
gwendolyn, gwyneth, guinevere: gwen wendy
hailey haley hayley hailee haleigh: hails hay
hannah hanna: han annie anna nan nanny
harriet harriett: hattie hetty etta
hazel: haze
heather: hetty
helen helena helene: nell nellie lena ella ellen ellie
henrietta: etta hetty hattie nettie retta henny
hilary hillary: hil
hildegard: hilda
imogen imogene: immy genie
irene: rena renie
isabel isabella isabelle isobel izabella: izzy bella belle isa issy ib tibbie nib
isadora: izzy dora
jacqueline jacquelyn jaclyn: jackie jacqui jack
jane jayne: janie jenny jean jessie
janet, janice janine, janelle: jan nettie jessie nell
jasmine jasmin jazmin jazmine, jazlyn: jaz jazzy jas mina
jean jeanne: jeanie jane
jeanette jeannette: jean nettie janet jessie
jemima: mima jem
jennifer jenifer: jen jenny jenna
jessica jessika: jess jessie
joan joanne joanna johanna: jo joanie jojo jody nonie hannah anna
jocelyn joselyn: joss josie lyn joy
jordyn jordana: jordy
josephine josephina: jo josie joey posy fina
joyce: joy
judith: judy jude jody juda
julia julie: jules jill julie
juliana julianna julianne: julie jules ana
juliet juliette: jules julie etta
june, juniper: junie june
justine justina: tina
karen karin: kari
katelin katlyn: kate katie kay
kathleen cathleen: kathy kate katie kath kit kitty lena kay
katrina katarina catriona: kat trina kate katie
kayla kaylee kailey kayleigh: kay
kelly, kelsey: kel kels
kendra, kennedy: kenny ken kay
kimberly kimberley: kim kimmy
kylie kyleigh: ky
latisha, latoya: tish tisha toya
laura, lauren, laurel lauryn: laurie lori ren lo
lavinia: vina vinnie viney
leah lea: lee
leilani: lani lei
leonora lenora lenore leona: nora nell lee
leslie lesley: les
letitia: letty tish tisha
lillian lilian liliana lilliana: lily lil lolly
linda lynda: lindy lynn
lindsay lindsey: linds lindy lynn
loretta: retta etta lorrie
lorraine, lorelei: lori rainey rory
louise louisa: lou lulu lois eliza
lucille, lucia luciana: lucy lu lou cille
lucinda: lucy cindy lu
lucretia: creasy
lydia: liddy
lynette: lynn nettie
mabel: mae belle mab
mackenzie mckenzie makenzie: kenzie mac
madeline madeleine madelyn madalyn: maddie lena maud madge
madison madisyn maddison: maddie mads
magdalene magdalena magdalen: magda maggie lena madge
magnolia: maggie nola
makayla mikayla mikaela michaela: kayla mickey mika
mallory: mal
marcia marsha, marcella: marcie
margaret margarete marguerite: maggie meg peggy peg marge margie madge greta daisy rita margo molly maisie gretchen midge
maria marie mariah: mia ria mary mimi
marian marion marianne marianna: mary mari anna
marilyn: mary lynn
marissa marisa: rissa mari
marjorie margery: marge margie madge jorie
marlene: marla lena
martha: marty mattie patsy patty mat
martina: tina marty
mary: molly polly mae mamie mimi minnie mitzi maisie
matilda mathilda: tilly tilda mattie maud
maureen: mo reenie mary
maxine: max maxie
mckenna makenna: kenna mac
megan meghan meagan: meg meggie
mehitabel: hetty mabel hitty
melanie, melody: mel mellie lanie lodi
melinda: mel mindy linda lindy lynn
melissa: mel missy lissa lisa milly
meredith: merry mere
mildred: millie
millicent: millie missy
minerva: minnie
miranda: randi mandy mira
miriam: mimi mim miri mitzi
michelle michele: shelly mickey chelle shell mitch
monica monique: moni nikki mo
morgan: mo
nadine, nadia: nada dee
nancy: nan nance ann
naomi: omi nomi
natalie natalia nathalie: nat natty talia tally nettie
natasha: tasha nat tash
nicole nichole nicola, nicolette: nikki nic cole nole
noelle noelia: elle ellie
nora norah: nonie
octavia: tavia tave
olivia olive: liv livvy ollie livia nollie
ophelia: effie phelia lia
pamela: pam pammy
patience: pat patty
patricia: pat patty trish tricia trisha patsy
paula paulina pauline, paulette: polly lina
pearl: pearlie
penelope: penny nell pen poppy
philippa: pippa pip phil
philomena: mena minnie
phoebe: pheebs
phyllis: phil
priscilla: cilla prissy cissy
prudence: prue prudy
rachel rachael: rae rach shelly
raelynn: rae
ramona: mona
rebecca rebekah: becky becca beck reba bex
regina: gina reggie
roberta: bobbie robbie bertie birdie
rochelle: shelly
rosalind rosalyn rosalie rosalinda: rose rosie roz rosa linda
rose rosa: rosie
roseanne rosanna roseann: rose rosie ann roz
rosemary rosemarie: rose rosie romy mary marie
roxanne roxana roxanna: roxy rox ann
ruth: ruthie
sabrina: brina bree sabby
samantha: sam sammy mantha
sandra: sandy
sarah sara: sally sadie sal
savannah savanna: sav savvy vanna anna
scarlett scarlet: letty scar
selena selina celina celine: lena lina
seraphina serafina, serena, serenity: sera fina rena
sharon: shari sherry shaz
shannon: shan
sheila: cecilia
shelby: shel shelly
shirley: shirl sherry lee
skylar skyler: sky
sophia sofia: sophie soph
stacy stacey: stace
stephanie stefanie stephany: steph stevie steffi annie
susan suzanne susanna susannah susanne: sue susie suzy sukey hannah anna
sybil sibyl: sib sibbie
sydney: syd
sylvia silvia: syl sylvie
tabitha: tabby
tamara tamra: tammy tam mara
tatiana: tati tanya tiana
taylor: tay
theodora theodosia: thea teddy dora theo
theresa teresa therese: terry tess tessa tessie tracy reese
thomasina: tommie tamsin
tiffany: tiff tiffy
trinity: trin
ursula: sula ursa
valerie valeria, valentina: val
vanessa: nessa ness van vanna
veronica: ronnie vera nica vonnie ron
victoria: vicky tori vic toria
violet violette, viola: vi lettie
virginia: ginny ginger virgie jenny gina
vivian vivien vivienne viviana: viv vivi
wilhelmina: mina minnie willa billie wilma willie
willow: will
winifred winnifred: winnie freddie
winona: nona winnie
whitney: whit
yolanda: yoli yoyo
yvonne, yvette: vonnie evie vonna
zoe zoey zoie: zo
`;
