export const SOUTH_ASIAN_NAMES = `
abhishek, abhinav, abhijit, abhimanyu, abhay: abhi
aditya, aditi: adi
aishwarya: aish ash aishu
akshay, akshat: akki aksh
amitabh: amit
ananya, anuradha, anushka anusha, anupama: anu
aniruddha anirudh, aniket: ani
anjali, anjana: anju
arjun: aju
ashutosh, ashish, ashwin: ashu ash
balasubramanian, balakrishnan, balaji: bala balu
bhupinder bhupendra: bhupi
chandrasekhar chandrashekhar: chandra chandu sekhar shekhar
debashish debasish, debjani: deb debu
deepak dipak: deep deepu
deepika dipika: deepa deepu
devendra, devansh: dev
dhananjay: dhanu jay
ganesh: ganu
gaurav gourav
gayatri gayathri: gayu
gopalakrishnan: gopal gopi
gurpreet, gurdeep, gurinder: guri preet
harpreet, harinder, harjit: harry happy preet
harshavardhan, harshit: harsh harsha
jagdish jagadish, jagjit: jag jaggi
jaspreet, jaswinder, jasleen, jaskaran: jas jassi
jayant jayanth, jayesh: jay
jitendra jeetendra: jitu jeet
jyoti jyothi
karthik kartik karthick, karthikeyan: karthi
kavita kavitha, kavya: kavi
krishna krishnan, krishnamurthy: krish kris kittu
lakshmi laxmi: lakshu lucky
lakshman laxman
madhuri madhavi madhav, madhusudan: madhu maddy
mahendra, mahesh: mahi
manjunath, manjula: manju
manpreet, mandeep, maninder: mani manny preet
meenakshi minakshi: meena
muralidhar muralidharan: murali
nagaraj, nagarjuna: nag
nandini, nandita: nandu
narendra, narayanan: naren
neeraj niraj
nikhil, nikita: nik nikki
padmini, padmavati: padma
parminder, paramjit: pammi param
parvati parvathy: paru
pooja puja
pradeep pradip
prashant prashanth prasanth
praveen pravin
preeti priti preethi
priyanka, priyamvada: priya pri
radhika: radha
raghavendra, raghunath, raghav: raghu
rajesh, rajendra, rajkumar, rajan: raj raju
rajiv rajeev: raj
ramachandran, ramakrishna, ramesh: ram ramu
ravindra ravinder rabindra: ravi
sandeep sandip: sandy
sangeeta sangita sangeetha
sanjay, sanjana: sanju
sanjeev sanjiv: sanju
saraswati saraswathi: saras saru
satyendra, satyajit, satyanarayana: satya
saurabh sourav saurav
shiva siva shivam shivani: shiv
shreya sreya shriya
shruti shruthi sruthi
shweta swetha sweta
siddharth siddhartha sidharth siddhant: sid siddhu
simran: simi
srinivas srinivasan sreenivas shrinivas: srini sri vasu
subramanian subramaniam subrahmanyam: subbu mani
sukhwinder, sukhdeep, sukhbir: sukhi
sunil suneel: sunny
sunita sunitha suneeta
swaminathan: swami
swati swathi
tanvi, tanuja, tanushree: tanu
tejas, tejinder, tejaswini: tej teju
venkatesh, venkataraman, venkateswaran, venkata: venkat venky
vidya vidhya
vignesh, vikas: vicky
vijay bijay bijoy: viju
vikram bikram, vikramaditya: vik vicky
virendra virender: viru veer
vishwanath viswanathan: vishy vishwa
yashwant, yashvardhan: yash
yogesh, yogendra: yogi
yuvraj: yuvi
agarwal aggarwal agrawal
banerjee bandyopadhyay banerji
bhattacharya bhattacharjee bhattacharyya
chatterjee chattopadhyay chatterji
chowdhury choudhury chaudhary chaudhry choudhary chaudhuri chaudhari
iyer aiyar ayyar
mukherjee mukhopadhyay mukherji
nair nayar
qureshi quraishi kureshi
rahman rehman
srivastava shrivastava
verma varma
`;
