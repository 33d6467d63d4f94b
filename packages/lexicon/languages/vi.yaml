# Tone marks are folded away, so most words here have two syllables: alone, "mì" and "mạch" could be anything.
name: Vietnamese
sourceSide: either
terms:
  wheat: lúa m{ì|ỳ}, bột m{ì|ỳ}, tiểu mạch
  spelt: spelt
  barley: lúa mạch, đại mạch
  rye: lúa mạch đen, hắc mạch
  gluten: gluten
  oats: yến mạch
  malt: mạch nha, malt
  semolina: semolina
  wheatProduct: mì căn, couscous
  bread: bánh m{ì|ỳ}, bột chiên {xù|giòn}
  pasta: m{ì|ỳ} {sợi|ống|ý|trứng|ăn liền|tôm}, vắt m{ì|ỳ}, sợi m{ì|ỳ}, nui, hoành thánh
  bakery: bánh {quy|qui|xốp|bông lan}
  beer: bia
  cereal: ngũ cốc
  flour: bột bánh
  soySauce: nước tương, xì dầu
  starch: tinh bột
  glucoseSyrup: '{siro|xi rô|si rô} gluco{se|za}'
  dextrin: dextrin
  yeastExtract: chiết xuất nấm men
lookalikes: kiều mạch, tam giác mạch, khoai m{ì|ỳ}, mì chính, glutamat*
staples: gạo, nếp, ngô, bắp, sắn, khoai m{ì|ỳ}, kiều mạch, bột năng, đậu xanh
sources: khoai tây, khoai lang, đậu nành, đậu hà lan, dừa, hạnh nhân, dong, nghệ
refined: dextrose, maltodextrin
allergens: sữa, trứng, đậu nành, đậu phộng, lạc, mè, vừng, cá, tôm, hải sản, hạt, cần tây, sulfit*
joiners: và, hoặc
linkers: từ
qualifiers: biến tính, hữu cơ, các loại
cues:
  heading: thành phần, nguyên liệu
  contains: có chứa, chứa
  mayContain:
    before: có thể {|có }chứa, dây chuyền, nhà máy có, dấu vết
  freeFrom:
    before: không {chứa|có}, không
  serving: hướng dẫn sử dụng, cách dùng
  nutrition: giá trị dinh dưỡng, thông tin dinh dưỡng, năng lượng, carbohydrat*
dishes: bánh bao, chả giò, há cảo, quẩy, mì xào
foods: >-
  đường, muối, nước, dầu, axit, acid, bơ, béo, bột, bảo quản, ca cao, cà chua, cà phê, cà rốt, cam, canxi, chanh, chất, chiết xuất, chống oxy hóa, cô đặc, cốt, dầu cọ, dâu, dứa,
  điều chỉnh, điều vị, độ, gà, gầy, gia vị, giấm, gừng, hành, heo, hương liệu, hương, khô, khoáng, làm dày, lên men, màu, mắm, mật ong, men, mía, nấm, natri, ngọt, nguyên kem,
  nhũ hóa, ổn định, ớt, phô mai, quả, rau, sả, sấy, sô cô la, tạo xốp, thịt, thực vật, thực phẩm, tiêu, tinh luyện, tỏi, tổng hợp, trà, trái cây, tự nhiên, tươi, vani, vitamin, xoài, bò
fillers: với, giống, loại
prose: nơi, thoáng mát, khô ráo, tránh, ánh nắng, trực tiếp, hạn sử dụng, ngày, sản xuất, sản phẩm, khối lượng, tịnh, xem, trên, bao bì, công ty, việt nam, sau khi, tại, của
