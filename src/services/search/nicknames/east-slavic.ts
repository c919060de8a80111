/** Russian, Ukrainian and Belarusian names, with their romanizations from Cyrillic. */
export const EAST_SLAVIC_NAMES = `
aleksandr alexandr alexander aleksander oleksandr aliaksandr: sasha sanya shura sashko alik
aleksandra alexandra oleksandra: sasha shura sanya lesya
aleksei aleksey alexei alexey oleksii oleksiy: alyosha lyosha lesha alex
anastasia anastasiya anastasiia: nastya nastia asya stasya
anatoly anatoliy anatolii: tolya tolik
andrei andrey andriy andrii: andryusha
anna hanna ganna: anya ania anyuta nyura
anton: antosha tosha
antonina: tonya
arkady arkadiy: arkasha
arseny arseniy: senya
artem artyom artiom: tyoma tema
bogdan bohdan: bodya
boris borys: borya
daniil danil danylo danila: danya
daria darya dariya: dasha
dmitry dmitri dmitriy dmitrii dimitri dmytro dzmitry: dima mitya
ekaterina yekaterina kateryna katerina katsiaryna: katya katia katyusha
elena yelena olena alyona alena: lena
elizaveta yelizaveta yelyzaveta: liza
evgeny evgeniy evgenii yevgeny yevgeniy yevhen: zhenya eugene
evgenia evgeniya yevgeniya yevheniia: zhenya
fyodor fedor feodor fedir: fedya
galina halyna: galya
gennady gennadiy hennadiy: gena
georgy georgiy georgii heorhiy: gosha zhora
gleb hlib
grigory grigoriy hryhoriy: grisha
igor ihor: garik gosha
ilya ilia illia: ilyusha
irina iryna: ira irisha
ivan: vanya
kirill kyrylo kiril: kirya
konstantin kostiantyn: kostya
ksenia kseniya kseniia xenia oksana: ksyusha
larisa larysa: lara
leonid: lyonya lenya
lev: lyova
lidia lidiya: lida
lyubov liubov lubov: lyuba luba
lyudmila ludmila liudmyla: lyuda luda mila lyusya
maksim maxim maksym: max maks
margarita: rita
maria mariya mariia: masha marusya manya
matvei matvey matviy: motya
mikhail mykhailo michail: misha
nadezhda nadiya nadiia: nadya nadia
natalia natalya nataliya nataliia: natasha nata
nikita mykyta: nik
nikolai nikolay mykola: kolya
oleg oleh: olezhka
olga olha volha: olya
pavel pavlo: pasha pavlik
polina: polya
pyotr petr petro: petya
raisa: raya
roman: roma
rostislav: rostik slava
semyon semen: syoma senya
sergei sergey serhiy serhii sergiy siarhei: seryozha serge
sofia sofya sofiya sofiia: sonya sonia
stanislav: stas slava
stepan: styopa
svetlana svitlana: sveta lana
svyatoslav sviatoslav: slava
taisia taisiya: taya tasya
tamara: toma
tatiana tatyana tetiana tetyana: tanya tania
timofei timofey tymofiy, timur: tima
vadim vadym: vadik
valentin, valentina valentyna: valya
valery valeriy valerii: valera
valeria valeriya valeriia: lera
varvara: varya
vasily vasiliy vasilii vasyl, vasilisa: vasya
veronika: nika
viktor: vitya
viktoria viktoriya viktoriia victoria: vika
vitaly vitaliy vitalii: vitalik
vladimir volodymyr uladzimir: volodya vova vlad
vladislav vladyslav, vladislava: vlad vlada slava
vsevolod: seva
vyacheslav viacheslav: slava slavik
yakov iakov: yasha
yaroslav iaroslav: yarik slava
yegor egor yehor: gosha
yulia yuliya yuliia iuliia julia: yulya
yuri yury yuriy yurii iurii: yura
`;
