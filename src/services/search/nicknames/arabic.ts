/** Romanizations, with their Turkish, South Asian and African forms, and short forms. */
export const ARABIC_NAMES = `
abdullah abdallah abdulla abdellah abdullahi abdoulaye: abdul abdu abdi abood abed
abdulaziz abdelaziz: aziz abdul azoz
abdulkarim abdelkarim: karim abdul
abdulqadir abdelkader abdulkadir: kader qadir abdul
abdulrahman abdelrahman abdurrahman abderrahmane abdirahman: abdul abdo rahman abdi
abdul abdel abdoul
abubakar abubakr aboubacar boubacar: abu bakr
adel adil
ahmed ahmad ahmet ahmadou amadou: hamada
aisha aysha ayesha aicha aishah ayşe aissatou: aish
ali aly
amin ameen amine emin
amina aminah ameena emine aminata: mina
amir ameer emir aamir
amira ameera amirah: mira
anwar anouar enver
asma asmaa esma
aya ayah
ayman aiman aymen
ayoub ayub ayyub eyüp
bashir basheer bachir
basil basel bassel
bilal belal
dawud dawood daoud daud davud
faisal faysal feisal fayçal
farid fareed ferit
farouk faruq farooq faruk
fatima fatimah fatma fatemeh fatema fathima fatoumata: fati fatou tima fifi
habib habeeb
hadi hady
haidar haider hayder heydar
hamid hameed hamed
hamza hamzah hamzeh
harun haroon haroun
hassan hasan hassane
hisham hesham hicham
huda hoda houda
hussam hossam houssam: sam
hussein husain hussain husayn hossein hossain hüseyin houssein hocine
ibrahim ebrahim ibraheem brahim ibrahima: ibra ibo hima abe
idris idriss edris
ilyas elias ilyes
imad emad
iman eman imane
imran emran omran
isa issa eisa essa
ismail ismael esmail ismaeel
issam essam isam
jafar jaafar cafer
jamal gamal djamel cemal jamel
jamil jameel cemil
jamila jameela djamila
jibril gibril jibreel
kamal kamel kemal
karim kareem kerim: kimo
khadija khadijah khadeeja khadidja hatice: dija khady
khalid khaled halit
khalil khaleel halil
latifa lateefa
layla leila laila leyla lailah: lulu
mahdi mehdi
mahmoud mahmud mahmood mahmut: hoda
majid majed majeed
malik malek
mansour mansur mansoor
marwan marouane merwan
maryam mariam meryem meriem miriam mariama: mimi
muhammad mohammed mohamed mohammad muhammed mohamad muhamad mehmet mamadou mohd md: mo moe hamoudi hamada momo
munir mounir muneer
murad mourad murat
musa moussa mousa
mustafa mostafa moustafa mustapha moustapha: musti safi
nabil nabeel
nadia nadya nadiya
nasser nasir naser nassir naseer
nur noor nour
nura noora noura
omar umar omer ömer oumar
osama usama oussama: sam
qasim kasim kassem qassem ghasem
rahim raheem
rania raniya ranya
rashid rasheed rachid rashed
reem rim
reza rida ridha redha raza rıza
riyad riad riyadh
ruqayya ruqayyah rukiye rokia
said saeed sayeed saied sait
saif seif sayf
salah saleh salih
salim saleem selim salem
salma selma
samir sameer: sam sami
samira sameera: sam mira
sayyid syed sayed seyed sayyed
sharif shareef sherif cherif
sheikh shaikh shaykh cheikh
siddiqui siddiqi siddique
sulaiman suleiman sulayman süleyman soliman slimane souleymane
sumaya sumayyah soumaya sümeyye
tahir taher
tariq tarek tarik tareq
tawfiq tawfik toufik tevfik
uthman othman osman usman ousmane
walid waleed oualid
wasim waseem wassim
yahya yehia yahia
yaqub yacoub yakub yakup
yasin yassin yassine yaseen
yasir yasser yaser
yasmin yasmine yasmeen yasemin jasmine: yas
yunus younes younis yonas
yusuf yousef youssef yousuf yousif yosef youcef yusef: joe
zahra zehra zahraa zohra
zaid zayd zeid zayed
zain zayn zein
zainab zaynab zeinab zeynep zineb: zee zuzu
zakaria zakariya zakariyya zekeriya: zak zaki
ziad ziyad zeyad
`;
