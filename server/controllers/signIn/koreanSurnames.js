// Passports seldom follow the official romanisation, which would make these Gim, I and Bag.
const SPELLINGS = `
  김 kim, 이 lee yi rhee ri, 박 park pak bak, 최 choi choe, 정 jung jeong chung, 강 kang,
  조 cho jo, 윤 yoon yun youn, 장 jang chang, 임 lim im yim, 한 han hahn, 오 oh, 서 seo suh,
  신 shin sin, 권 kwon, 황 hwang, 안 ahn an, 송 song, 전 jeon jun chun, 홍 hong, 유 yoo yu you,
  류 ryu ryoo yoo yu, 고 ko koh, 문 moon mun, 양 yang, 손 son sohn, 배 bae, 백 baek paik baik,
  허 heo hur huh, 남 nam, 심 shim sim, 노 noh roh, 하 ha, 곽 kwak, 성 sung seong, 차 cha,
  주 joo ju chu, 우 woo, 구 koo ku goo, 민 min, 나 na ra, 진 jin chin, 지 ji jee chi, 엄 um eom uhm,
  채 chae, 원 won, 천 chun cheon, 방 bang, 공 kong, 현 hyun, 함 ham, 변 byun, 염 yeom yum, 여 yeo,
  추 choo chu, 도 do doh, 소 so soh, 석 seok suk, 선 sun, 설 seol sul, 마 ma, 길 kil gil, 연 yeon,
  위 wi wee, 표 pyo, 명 myung, 기 ki kee, 반 ban, 라 ra la, 왕 wang, 금 keum kum, 옥 ok, 육 yook yuk,
  인 in, 맹 maeng, 제 je, 모 mo, 탁 tak, 국 kook kuk, 어 eo, 은 eun, 편 pyun, 용 yong, 예 ye,
  경 kyung, 봉 bong, 부 boo, 계 kye, 피 pi, 남궁 namkoong namkung, 황보 hwangbo, 제갈 jegal,
  선우 sunwoo, 독고 dokko`;

/** A Map from a surname in Hangul to the ways that passports spell it. */
export const KOREAN_SURNAMES = new Map(
  SPELLINGS.split(',').map((entry) => {
    const [surname, ...spellings] = entry.trim().split(' ');
    return [surname, spellings];
  }),
);
