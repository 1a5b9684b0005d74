import type { Language } from './language';

/** Model-labelled. */
export const vietnamese: Language = {
  tonal: true,
  ingredients: {
    meat: `thịt, thit, bò, bê, trâu, dê, cừu, gà, vịt, ngan, ngỗng, thỏ, ếch, chim cút, bồ câu, lòng, nạm, gầu,
      bò viên, sườn bò, chả bò, phở bò, phở gà, phở tái, bún bò, bún gà, cơm gà, cơm bò, cháo gà, miến gà, gỏi gà,
      cánh gà, gà nướng, gà rán, gà chiên, gà xào, bò kho, bò lúc lắc, bò lá lốt, bò né, bò xào, bò nướng, lẩu bò,
      lẩu gà, lẩu dê, vịt quay, xào bò, xào gà, mì bò, mì gà`,
    pork: `heo, lợn, sườn, ba chỉ, ba rọi, giò, xá xíu, lạp xưởng, chả lụa, giò lụa, nem chua, nem nướng, chà bông,
      thịt kho, thịt nướng, bún chả, cơm sườn, xíu mại, bì, tóp mỡ`,
    fish: 'cá, lươn, mắm, nước mắm, chả cá, cá kho, cá chiên, cá nướng, cá hồi, bún cá, lẩu cá, canh cá, bún chả cá',
    shellfish: `hải sản, tôm, tép, cua, ghẹ, mực, ốc, nghêu, ngao, sò, hàu, hến, sứa, bạch tuộc,
      mắm tôm, bún riêu, bún ốc, chả mực, gỏi tôm, tôm nướng, tôm chiên, tôm rang, tôm hấp,
      tôm xào, tôm sú, tôm hùm, mực nướng, mực xào, mực chiên`,
    dairy: 'phô mai, phô mát, sữa chua, sữa đặc, sữa bò, sữa dê',
    egg: 'trứng, hột vịt, ốp la, trứng gà, trứng vịt, trứng cút, trứng chiên, cà phê trứng, lòng đỏ',
    gluten: 'bột mì, lúa mì, mì căn',
    nuts: 'đậu phộng, đậu phụng, lạc, hạt điều, hạnh nhân, óc chó, hạt dẻ',
    alcohol: 'rượu',
    honey: 'mật ong',
  },
  foods: {
    meat: 'phở, pho',
    pork: 'chả giò, nem rán, cơm tấm, bánh chưng',
    'pork shellfish': 'gỏi cuốn, bánh xèo',
    gluten: 'mì, mỳ, bánh bao, hoành thánh, quẩy',
    dairy: 'kem, cà phê sữa, trà sữa, bạc xỉu',
    'gluten alcohol': 'bia',
  },
  forms: { 'meat gluten': 'bánh mì, bánh mỳ', pork: 'xúc xích', dairy: 'sữa' },
  claims: { vegan: 'thuần chay', vegetarian: 'chay' },
  harmless: `sữa đậu nành, sữa dừa, sữa hạt, sữa bắp, vú sữa, bánh bò, nấm đùi gà, nấm sò,
    khoai mì, củ mì, mì quảng, mì chính, bún đậu, nấm đùi gà xào, nấm đùi gà nướng,
    nấm đùi gà chiên`,
  without: 'không',
  joiners: 'với, và, kèm',
};
