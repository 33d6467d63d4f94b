import type { Card } from './card';

export const asia: Card[] = [
  {
    tag: 'tr',
    name: 'Türkçe',
    opening: 'Sağlık nedeniyle gluten yiyemiyorum (çölyak diyeti).',
    grains:
      'Gluten buğday, arpa, çavdar ve siyezde ve bunlardan yapılan her şeyde bulunur: un, ekmek, makarna, irmik, bulgur ve kuskus.',
    oats: {
      strict: 'Yulaf da yiyemiyorum.',
      standard: 'Yulafı yalnızca glutensiz etiketliyse yiyebilirim.',
    },
    hiddenSources:
      'Soya sosu, bulyon, unla koyulaştırılmış soslar ve çorbalar, şehriyeli pilav, tarhana, köfte, galeta unu, kızartma hamuru, malt ve birada da gluten vardır.',
    crossContact:
      'Bir kırıntı bile beni hasta eder. Lütfen temiz mutfak gereçleri, tava ve tezgâh ile kullanılmamış yağ ve haşlama suyu kullanın. Ortak fritözde kızarmış hiçbir şeyi yiyemem.',
    question:
      'Benim için hangi yemekleri hazırlayabilirsiniz? Lütfen aşçıya sorun; emin değilseniz bana söyleyin. Teşekkür ederim!',
  },
  {
    tag: 'ar',
    name: 'العربية',
    rightToLeft: true,
    opening: 'لأسباب طبية، لا أستطيع تناول الغلوتين (حمية السيلياك).',
    grains:
      'يوجد الغلوتين في القمح والشعير والجاودار والحنطة، وفي كل ما يُصنع منها: الطحين والخبز والمعكرونة والسميد والبرغل والفريكة والكسكس.',
    oats: {
      strict: 'لا أستطيع تناول الشوفان أيضًا.',
      standard: 'أستطيع تناول الشوفان فقط إذا كُتب عليه أنه خالٍ من الغلوتين.',
    },
    hiddenSources:
      'يوجد الغلوتين أيضًا في صلصة الصويا ومكعبات المرق والصلصات المكثفة بالطحين والأرز بالشعيرية والكبة والتبولة والبقسماط وعجينة القلي والمالت والبيرة.',
    crossContact:
      'حتى الفتات الصغير يسبب لي المرض. أرجو استخدام أدوات ومقالٍ وأسطح نظيفة، وزيت وماء طهي جديدين. لا أستطيع تناول ما قُلي في زيت مشترك.',
    question: 'ما الأطباق التي يمكنكم تحضيرها لي؟ أرجو سؤال الطاهي، وإخباري إن لم تكونوا متأكدين. شكرًا!',
  },
  {
    tag: 'he',
    name: 'עברית',
    rightToLeft: true,
    opening: 'מסיבות רפואיות אסור לי לאכול גלוטן (תזונת צליאק).',
    grains: 'יש גלוטן בחיטה, בשעורה, בשיפון ובכוסמין, ובכל מה שעשוי מהם: קמח, לחם, פסטה, סולת, בורגול וקוסקוס.',
    oats: {
      strict: 'אסור לי לאכול גם שיבולת שועל.',
      standard: 'מותר לי לאכול שיבולת שועל רק אם היא מסומנת „ללא גלוטן”.',
    },
    hiddenSources:
      'יש גלוטן גם ברוטב סויה, באבקת מרק, ברטבים מוסמכים, בפתיתים, בקציצות, בפירורי לחם, בבלילה לטיגון, בלתת ובבירה.',
    crossContact:
      'אפילו פירור מזיק לבריאותי. נא להשתמש בכלים, במחבתות ובמשטחים נקיים, ובשמן ובמי בישול חדשים. בלי שום דבר שטוגן בשמן משותף.',
    question: 'אילו מנות תוכלו להכין לי? אנא בדקו עם הטבח, ואמרו לי אם אינכם בטוחים. תודה!',
  },
  {
    tag: 'id',
    name: 'Bahasa Indonesia',
    opening: 'Karena alasan medis, saya tidak boleh makan gluten, termasuk terigu.',
    grains:
      'Gluten ada dalam gandum, barli, gandum hitam, dan spelt, serta semua olahannya: tepung terigu, roti, mi, pasta, semolina, dan kuskus.',
    oats: {
      strict: 'Saya juga tidak boleh makan oat (havermut).',
      standard: 'Saya hanya boleh makan oat (havermut) yang berlabel bebas gluten.',
    },
    hiddenSources:
      'Gluten juga ada dalam kecap, saus tiram, kaldu blok, saus yang dikentalkan, tepung panir, adonan gorengan, malt, dan bir.',
    crossContact:
      'Sedikit remah saja membuat saya sakit. Tolong gunakan peralatan, wajan, dan talenan yang bersih, serta minyak dan air rebusan yang baru. Jangan digoreng dengan minyak bekas makanan lain.',
    question:
      'Hidangan apa yang bisa dibuat untuk saya? Tolong tanyakan kepada juru masak, dan beri tahu saya jika tidak yakin. Terima kasih!',
  },
  {
    tag: 'ja',
    name: '日本語',
    opening: '病気のため、小麦などのグルテンを食べることができません。',
    grains:
      'グルテンは小麦、大麦、ライ麦、スペルト小麦と、それらから作られるもの（小麦粉、パン、うどん、ラーメン、パスタ、麩、麦茶など）に含まれます。',
    oats: {
      strict: 'オーツ麦（えん麦）も食べられません。',
      standard: 'オーツ麦（えん麦）は、グルテンフリーと表示されたものだけ食べられます。',
    },
    hiddenSources:
      'しょうゆ、みそ（麦入り）、めんつゆ、ポン酢、そばのつなぎ、固形スープ、ルウ、パン粉、天ぷらの衣、麦芽、ビールにも含まれます。',
    crossContact:
      'ごく少量でも体調を崩します。清潔な調理器具、フライパン、調理台を使い、油とゆで湯は新しいものにしてください。ほかの食品と同じ油で揚げたものは食べられません。',
    question:
      '私が食べられる料理はありますか。お手数ですが調理担当の方にご確認いただき、わからない場合はそうお伝えください。よろしくお願いします。',
  },
  {
    tag: 'ko',
    name: '한국어',
    opening: '저는 질환이 있어 밀 등에 든 글루텐을 먹을 수 없습니다.',
    grains:
      '글루텐은 밀, 보리, 호밀, 스펠트밀과 이것으로 만든 모든 음식(밀가루, 빵, 국수, 파스타, 만두, 보리차 등)에 들어 있습니다.',
    oats: {
      strict: '귀리도 먹을 수 없습니다.',
      standard: '귀리는 글루텐 프리 표시가 있는 것만 먹을 수 있습니다.',
    },
    hiddenSources:
      '간장, 고추장, 된장, 쌈장, 어묵, 부침가루, 고형 육수, 걸쭉한 소스, 빵가루, 튀김옷, 엿기름(맥아), 맥주에도 글루텐이 들어 있습니다.',
    crossContact:
      '아주 적은 양만 먹어도 몸이 아픕니다. 깨끗한 조리 도구, 팬, 조리대를 사용하고 기름과 삶는 물은 새것으로 써 주세요. 다른 음식과 같은 기름에 튀긴 것은 먹을 수 없습니다.',
    question: '제가 먹을 수 있는 음식은 무엇인가요? 주방에 확인해 주시고, 확실하지 않으면 말씀해 주세요. 감사합니다!',
  },
  {
    tag: 'th',
    name: 'ไทย',
    opening: 'ด้วยเหตุผลทางการแพทย์ ฉันกินกลูเตนและแป้งสาลีไม่ได้',
    grains: 'กลูเตนมีอยู่ในข้าวสาลี ข้าวบาร์เลย์ ข้าวไรย์ และสเปลต์ รวมถึงทุกอย่างที่ทำจากธัญพืชเหล่านี้ เช่น แป้งสาลี ขนมปัง บะหมี่ เกี๊ยว และพาสต้า',
    oats: {
      strict: 'ฉันกินข้าวโอ๊ตไม่ได้เช่นกัน',
      standard: 'ฉันกินข้าวโอ๊ตได้เฉพาะที่มีฉลากระบุว่าปราศจากกลูเตน',
    },
    hiddenSources: 'กลูเตนยังมีอยู่ในซีอิ๊ว ซอสหอยนางรม ซอสปรุงรส เต้าเจี้ยว ซุปก้อน เกล็ดขนมปัง แป้งชุบทอด มอลต์ และเบียร์',
    crossContact:
      'แม้เพียงเล็กน้อยก็ทำให้ฉันป่วยได้ กรุณาใช้อุปกรณ์ กระทะ และเขียงที่สะอาด และใช้น้ำมันกับน้ำต้มใหม่ ของที่ทอดในน้ำมันเดียวกับอาหารอื่นฉันกินไม่ได้',
    question: 'มีอาหารจานไหนที่ทำให้ฉันได้บ้าง กรุณาถามพ่อครัว และหากไม่แน่ใจ กรุณาบอกฉัน ขอบคุณ',
  },
  {
    tag: 'vi',
    name: 'Tiếng Việt',
    opening: 'Vì có bệnh, tôi không thể ăn gluten, chất có trong bột mì.',
    grains:
      'Gluten có trong lúa mì, lúa mạch, lúa mạch đen và lúa mì spelt, cùng mọi thứ làm từ chúng: bột mì, bánh mì, mì sợi, nui và mì căn.',
    oats: {
      strict: 'Tôi cũng không thể ăn yến mạch.',
      standard: 'Tôi chỉ ăn được yến mạch có nhãn không chứa gluten.',
    },
    hiddenSources:
      'Gluten cũng có trong nước tương (xì dầu), dầu hào, hạt nêm, nước xốt sệt, bột chiên xù, bột chiên giòn, mạch nha và bia.',
    crossContact:
      'Chỉ một mẩu vụn cũng làm tôi bị bệnh. Xin dùng dụng cụ, chảo và thớt sạch, cùng dầu ăn và nước luộc mới. Xin đừng chiên chung dầu với món khác.',
    question: 'Nhà hàng có thể làm món nào cho tôi? Xin hỏi giúp đầu bếp, và cho tôi biết nếu không chắc. Xin cảm ơn!',
  },
  {
    tag: 'zh-Hans',
    name: '简体中文',
    opening: '因为患病，我不能吃小麦等所含的麸质（面筋蛋白）。',
    grains: '小麦、大麦、黑麦、斯佩尔特小麦及其制品都含有麸质，例如面粉、面包、面条、饺子、馒头和面筋。',
    oats: {
      strict: '我也不能吃燕麦。',
      standard: '我只能吃标明“无麸质”的燕麦。',
    },
    hiddenSources: '酱油、蚝油、豆瓣酱、部分食醋、浓汤块、用面粉调稠的酱汁、面包糠、面糊、麦芽和啤酒也含有麸质。',
    crossContact: '哪怕一点点也会让我生病。请使用干净的厨具、锅和案板，并换用新的油和水。炸过其他食物的油不能用。',
    question: '请问哪些菜可以为我做？麻烦问一下厨师，如果不确定，请告诉我。谢谢！',
  },
  {
    tag: 'zh-Hant',
    name: '繁體中文',
    opening: '因為患病，我不能吃小麥等所含的麩質（麵筋蛋白）。',
    grains: '小麥、大麥、黑麥、斯佩爾特小麥及其製品都含有麩質，例如麵粉、麵包、麵條、餃子、饅頭和麵筋。',
    oats: {
      strict: '我也不能吃燕麥。',
      standard: '我只能吃標示「無麩質」的燕麥。',
    },
    hiddenSources: '醬油、蠔油、豆瓣醬、部分食用醋、高湯塊、用麵粉調稠的醬汁、麵包粉、麵糊、麥芽和啤酒也含有麩質。',
    crossContact:
      '即使只有一點點也會讓我生病。請使用乾淨的廚具、鍋子和砧板，並換用新的油和水。炸過其他食物的油不能用。',
    question: '請問哪些菜可以為我做？麻煩問一下廚師，如果不確定，請告訴我。謝謝！',
  },
];
