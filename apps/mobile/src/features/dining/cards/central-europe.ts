import type { Card } from './card';

export const centralEurope: Card[] = [
  {
    tag: 'pl',
    name: 'Polski',
    opening: 'Ze względów zdrowotnych nie mogę jeść glutenu (dieta jak w celiakii).',
    grains:
      'Gluten zawierają pszenica, jęczmień, żyto i orkisz oraz wszystko, co z nich powstaje: mąka, chleb, makaron, kasza manna, kasza jęczmienna i kuskus.',
    oats: {
      strict: 'Nie mogę też jeść owsa.',
      standard: 'Owies mogę jeść tylko wtedy, gdy jest oznaczony jako bezglutenowy.',
    },
    hiddenSources:
      'Gluten kryje się też w sosie sojowym, kostkach rosołowych, zasmażce, sosach i zupach z mąką, żurku, bułce tartej, panierce, słodzie i piwie.',
    crossContact:
      'Szkodzi mi nawet okruszek. Proszę użyć czystych przyborów, patelni i blatów oraz świeżego oleju i świeżej wody do gotowania. Nic ze wspólnej frytownicy.',
    question:
      'Jakie dania mogą Państwo dla mnie przygotować? Proszę zapytać kucharza, a w razie wątpliwości mi o tym powiedzieć. Dziękuję!',
  },
  {
    tag: 'cs',
    name: 'Čeština',
    opening: 'Ze zdravotních důvodů nesmím jíst lepek (dieta pro celiaky).',
    grains:
      'Lepek obsahují pšenice, ječmen, žito a špalda a vše, co se z nich vyrábí: mouka, chléb, těstoviny, krupice, kroupy a kuskus.',
    oats: {
      strict: 'Nesmím jíst ani oves.',
      standard: 'Oves smím jíst, jen když je označen jako bezlepkový.',
    },
    hiddenSources:
      'Lepek se skrývá také v sójové omáčce, bujonu v kostce, jíšce, zahuštěných omáčkách, knedlících, strouhance, těstíčku, sladu a pivu.',
    crossContact:
      'Uškodí mi i drobek. Použijte prosím čisté náčiní, pánve a pracovní plochy, čerstvý olej a čistou vodu na vaření. Nic ze společné fritézy.',
    question:
      'Která jídla mi můžete připravit? Zeptejte se prosím kuchaře, a pokud si nejste jistí, řekněte mi to. Děkuji!',
  },
  {
    tag: 'sk',
    name: 'Slovenčina',
    opening: 'Zo zdravotných dôvodov nesmiem jesť lepok (diéta pre celiatikov).',
    grains:
      'Lepok je v pšenici, jačmeni, raži a špalde a vo všetkom, čo sa z nich vyrába: v múke, chlebe, cestovinách, krupici a kuskuse.',
    oats: {
      strict: 'Nesmiem jesť ani ovos.',
      standard: 'Ovos smiem jesť, len ak je označený ako bezlepkový.',
    },
    hiddenSources:
      'Lepok sa skrýva aj v sójovej omáčke, bujóne v kocke, zápražke, zahustených omáčkach, haluškách, strúhanke, cestíčku, slade a pive.',
    crossContact:
      'Uškodí mi aj omrvinka. Použite, prosím, čisté náčinie, panvice a pracovné plochy, čerstvý olej a čistú vodu na varenie. Nič zo spoločnej fritézy.',
    question:
      'Ktoré jedlá mi môžete pripraviť? Opýtajte sa, prosím, kuchára, a ak si nie ste istí, povedzte mi to. Ďakujem!',
  },
  {
    tag: 'hu',
    name: 'Magyar',
    opening: 'Egészségügyi okokból nem ehetek glutént (lisztérzékeny diéta).',
    grains:
      'Glutén van a búzában, az árpában, a rozsban és a tönkölyben, és mindenben, ami ezekből készül: lisztben, kenyérben, tésztában, búzadarában és kuszkuszban.',
    oats: {
      strict: 'Zabot sem ehetek.',
      standard: 'Zabot csak akkor ehetek, ha gluténmentes jelölésű.',
    },
    hiddenSources:
      'Glutén van a szójaszószban, a leveskockában, a rántással vagy habarással sűrített ételekben, a nokedliben, a zsemlemorzsában, a panírban, a malátában és a sörben is.',
    crossContact:
      'Már egy morzsától is rosszul leszek. Kérem, használjon tiszta eszközöket, serpenyőt és munkafelületet, valamint friss olajat és főzővizet. Közös olajban sült ételt nem ehetek.',
    question:
      'Milyen ételt tudnak nekem készíteni? Kérem, kérdezze meg a szakácsot, és szóljon, ha nem biztos benne. Köszönöm!',
  },
  {
    tag: 'sl',
    name: 'Slovenščina',
    opening: 'Iz zdravstvenih razlogov ne smem jesti glutena (dieta kot pri celiakiji).',
    grains:
      'Gluten je v pšenici, ječmenu, rži in piri ter v vsem, kar je narejeno iz njih: v moki, kruhu, testeninah, zdrobu in kuskusu.',
    oats: {
      strict: 'Tudi ovsa ne smem jesti.',
      standard: 'Oves smem jesti le, če ima oznako »brez glutena«.',
    },
    hiddenSources:
      'Gluten se skriva tudi v sojini omaki, jušnih kockah, prežganju, zgoščenih omakah, cmokih, drobtinah, testu za cvrtje, sladu in pivu.',
    crossContact:
      'Škodi mi že drobtinica. Prosim, uporabite čist pribor, ponve in delovne površine ter sveže olje in vodo za kuhanje. Nič iz skupnega cvrtnika.',
    question: 'Katere jedi mi lahko pripravite? Prosim, vprašajte kuharja in mi povejte, če niste prepričani. Hvala!',
  },
  {
    tag: 'hr',
    name: 'Hrvatski',
    opening: 'Iz zdravstvenih razloga ne smijem jesti gluten (dijeta kao kod celijakije).',
    grains:
      'Glutena ima u pšenici, ječmu, raži i piru te u svemu što se od njih radi: brašnu, kruhu, tjestenini, krupici i kuskusu.',
    oats: {
      strict: 'Ne smijem jesti ni zob.',
      standard: 'Zob smijem jesti samo ako nosi oznaku „bez glutena”.',
    },
    hiddenSources:
      'Glutena ima i u umaku od soje, kockama za juhu, zapršci, zgusnutim umacima, krušnim mrvicama, smjesi za pohanje, sladu i pivu.',
    crossContact:
      'Šteti mi čak i mrvica. Molim vas, koristite čist pribor, tave i radne površine te svježe ulje i vodu za kuhanje. Ništa iz zajedničke friteze.',
    question: 'Koja mi jela možete pripremiti? Molim vas, pitajte kuhara i recite mi ako niste sigurni. Hvala!',
  },
  {
    tag: 'ro',
    name: 'Română',
    opening: 'Din motive medicale, nu pot mânca gluten (dietă pentru celiaci).',
    grains:
      'Glutenul se găsește în grâu, orz, secară și spelta și în tot ce se face din ele: făină, pâine, paste, griș și cușcuș.',
    oats: {
      strict: 'Nu pot mânca nici ovăz.',
      standard: 'Pot mânca ovăz doar dacă este etichetat fără gluten.',
    },
    hiddenSources:
      'Glutenul se ascunde și în sosul de soia, cuburile de supă, sosurile îngroșate, borș, pesmet, aluatul pentru prăjit, malț și bere.',
    crossContact:
      'Chiar și o firimitură îmi face rău. Vă rog să folosiți ustensile, tigăi și suprafețe curate, ulei nou și apă de fiert proaspătă. Nimic prăjit în același ulei cu alte alimente.',
    question:
      'Ce feluri de mâncare îmi puteți pregăti? Vă rog să întrebați bucătarul și să-mi spuneți dacă aveți îndoieli. Mulțumesc!',
  },
];
