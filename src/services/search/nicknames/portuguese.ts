export const PORTUGUESE_NAMES = `
alexandre: xande xandre xano alê
alexandra: xana
ana: aninha
antónio antônio: tó toninho tonho tom tonico
beatriz, bianca: bia
benedito: dito bené
bernardo: bê
bruna: bru
carlos: carlinhos cacá carlão
carlos-eduardo: cadu
carolina: carol
conceição: são ceição
aparecida: cida
eduarda: duda
eduardo: dudu edu du
fabiana, fábio: fabi
fátima: fafá
fernanda: nanda fê
filipa: pipa
filipe felipe: lipe
francisca: chica kika
francisco: chico xico kiko chiquinho
frederico: fred
giovana giovanna: gi gio
guilherme: gui
gustavo, augusto: guga guto gu
helena, madalena: lena leninha
heloísa: helô
henrique: rique
isabel isabela: bel isa bela belinha
joão: joãozinho jão joca
joaquim: quim quincas
jorge: jorginho
josé: zé zeca zezinho juca zezé
júlia juliana: ju juju
larissa: lari
letícia: lê lelê
luís luiz: lula luisinho
luísa luiza, luciana: lu
manuel manoel: mané manel neco nelo
margarida: guida
matheus mateus: teus
patrícia: pati tita
paulo: paulinho
pedro: pedrinho
rafael, rafaela: rafa rafinha
raimundo: mundinho
renata, renato: rê
ricardo: cadinho kaká
rodrigo: digo
sebastião: tião
teresa tereza: teté teca
tiago thiago: ti
vinícius: vini
vitória: vivi
vítor victor: vitinho
sousa souza
`;
