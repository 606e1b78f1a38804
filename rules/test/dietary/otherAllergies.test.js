import assert from 'node:assert/strict';
import { test } from 'node:test';

import { COMMON_OTHER_ALLERGIES, mentions, toOtherAllergy } from '../../dietary/otherAllergies.js';

test('a common allergy becomes its key, and anything else stays as typed', () => {
  for (const key of COMMON_OTHER_ALLERGIES) assert.equal(toOtherAllergy(key), key);
  for (const [typed, entry] of [
    [' Mangoes ', 'mango'],
    ['MANGGA', 'mango'],
    ['Strawberries', 'strawberry'],
    ['kiwifruit', 'kiwi'],
    ['chilies', 'chilli'],
    ['Bawang putih', 'garlic'],
    ['ソバ', 'buckwheat'],
    ['蕎麦アレルギー', 'buckwheat'],
    ['对荞麦过敏', 'buckwheat'],
    ['메밀 알레르기', 'buckwheat'],
    ['Гречка', 'buckwheat'],
    ['Buchweizenallergie', 'buckwheat'],
    ['blé noir', 'buckwheat'],
    ['bawang', 'bawang'],
    ['  Passion   fruit', 'Passion fruit'],
    ['mango and lychee', 'mango and lychee'],
    ['constructor', 'constructor'],
  ]) {
    assert.equal(toOtherAllergy(typed), entry);
  }
});

test('an allergy is found under any usual name', () => {
  for (const [entry, text] of [
    ['mango', 'MANGO lassi'],
    ['mango', 'Sticky rice, with mangoes.'],
    ['mango', 'Jus mangga'],
    ['mango', 'Manggo shake'],
    ['mango', 'Chilli-mango salsa'],
    ['mango', 'mango冰沙'],
    ['coconut', 'Kari santan'],
    ['buckwheat', 'Cold soba'],
    ['onion', 'Crisp shallots'],
    ['onion', 'bawang, putih telur'],
    ['garlic', 'Sambal bawang'],
    ['strawberry', 'Strawberries & cream'],
    ['chilli', 'Jalapenos'],
    ['corn', 'Corn flakes'],
    ['acai', 'Açaí bowl'],
    ['Peaches', 'Peach melba'],
    ['passionfruit', 'Passion fruit tart'],
    ['passion fruit', 'Passionfruit tart'],
    ['severe lychee and durian allergy', 'Durian pancake'],
    ['lychee anaphylaxis', 'Lychee tea'],
    ['can’t eat lychee - carries an EpiPen', 'Lychee tea'],
    ['mango lychee durian', 'Durian pancake'],
    ['raw apple skin', 'Apple pie'],
    ['strawberry', 'Mixed berry smoothie'],
    ['berries', 'Strawberry shake'],
    ['kiwi,papaya', 'Es pepaya'],
    ['芒果', '新鲜芒果汁'],
    ['そば', 'ざるそば'],
    ['망고', '망고빙수'],
    ['มะม่วง', 'ข้าวเหนียวมะม่วง'],
    ['Манго', 'Сок манго'],
    ['buckwheat', 'Гречневая каша'],
    ['аллергия на гречку', 'Cold soba'],
    ['аллергия на личи', 'Чай с личи'],
    ['ライチとドリアンアレルギーです', 'ドリアンのパンケーキ'],
    ['我对荔枝过敏', '荔枝茶'],
    ['리치 알레르기가 있어요', '리치에이드'],
    ['Litschiallergie', 'Tee mit Litschi'],
    ['allergique à l’ail, et au céleri', 'Garlic prawns'],
    ['garlic', 'Crevettes à l’ail'],
    ['落花生', 'Peanut sauce'],
    ['coconut', 'Curry mit Kokosmilch'],
  ]) {
    assert.ok(mentions(text, entry), `${entry} in ${text}`);
  }
});

test('an allergy is not found inside another food’s name', () => {
  for (const [entry, text] of [
    ['corn', 'Peppercorn sauce'],
    ['corn', 'Corned beef'],
    ['mango', 'Mangosteen'],
    ['apple', 'Pineapple'],
    ['pea', 'Peanut sauce and pear'],
    ['onion', 'Udang bawang putih'],
    ['dairy', 'Coconut milk'],
    ['lychee and durian', 'Fish and chips'],
    ['passion fruit', 'Fruit plate'],
    ['alergi bawang putih', 'Nasi putih, bawang merah'],
    ['coconut milk', 'Milk tea'],
    ['芒果', '苹果'],
    ['corn', 'Mai Tai'],
    ['corn', 'スコーン'],
    ['スイカ', 'Grilled squid'],
    ['牛油果', 'Butter chicken'],
    ['메밀', 'Wheat toast'],
    ['сырые томаты', 'Cheese board'],
    ['noix de coco', 'Mixed nuts'],
    ['.*', 'Anything'],
  ]) {
    assert.ok(!mentions(text, entry), `${entry} in ${text}`);
  }
});
