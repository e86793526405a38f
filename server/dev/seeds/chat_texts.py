"""Sample conversations as (fan, text), oldest first.

A fan is a key of `SEED_FANS`. Under a game, `home_1` or `away_2` is a fan of that side, and
`neutral_1` is a fan of neither.
"""

Conversation = list[tuple[str, str]]

REPORTED_TEXT = "週六大巨蛋內野兩張，原價加五百，要的私我"

LOUNGE: Conversation = [
    ("brothers_1", "昨天那場延長賽看到十一點多，今天上班整個在夢遊"),
    ("lions_2", "再見安打的重播我已經看二十遍了"),
    ("guardians_2", "First time at the Taipei Dome next week! Infield or outfield for the chants?"),
    ("dragons_1", "Infield, right by the cheer stage. Bring a jacket, the AC is no joke"),
    ("guardians_2", "Perfect, thank you! 謝謝～"),
    ("monkeys_2", REPORTED_TEXT),
    ("hawks_1", "有人下個月要衝花蓮嗎？想問火車票好不好搶"),
    ("monkeys_1", "去年去過，開賣就要訂。球場看得到山，超值得"),
    ("brothers_2", "加賴領明牌，運彩穩贏"),
    ("hawks_2", "剛打卡完第五座球場，再一座就集滿了"),
    ("lions_1", "下半季前三名只差兩場，每天都像季後賽"),
    ("guardians_1", "我們牛棚撐得住的話還有機會，真的"),
    ("dragons_2", "這句話我從四月聽到現在 😂"),
    ("brothers_1", "今天有進場的朋友嗎？回報一下天氣"),
    ("dragons_1", "天母微風沒下雨，很適合看球"),
]

LIVE_GAME: Conversation = [
    ("home_1", "進場了，今天人好多"),
    ("away_1", "客場應援團報到，今天一定要拿下"),
    ("home_2", "先發上一場投七局只掉一分，有機會"),
    ("neutral_1", "路過，想看兩邊新人的表現"),
    ("away_2", "That slider is nasty tonight"),
    ("home_1", "今天好球帶是不是有點寬"),
    ("away_1", "剛剛那個雙殺太關鍵了"),
    ("home_2", "打線第二輪開始跟上了"),
    ("away_1", "這局該換投了吧，球都偏高"),
    ("home_1", "現場整個炸開，嗓子快沒了"),
    ("neutral_1", "這場真的好看，兩邊守備都很穩"),
]

FINAL_GAME: Conversation = [
    ("away_1", "搭高鐵來看客場，拜託別讓我白跑"),
    ("home_2", "打線大風吹，新人排第二棒耶"),
    ("neutral_2", "Both starters are working fast today"),
    ("home_1", "中外野那個飛撲也太扯，本週好球預定"),
    ("away_2", "殘壘有點多，看得好緊張"),
    ("neutral_1", "九局了，心臟不好的先迴避"),
    ("home_1", "辛苦了，明天同一時間繼續"),
    ("away_1", "好比賽！散場人很多，大家回家小心"),
]

SCORING_REACTIONS = ["得分啦啦啦！！", "漂亮！就是要這樣打", "這分太重要了", "再來再來，不要停"]

THREADS: dict[str, Conversation] = {
    "牛棚調度": [
        ("away_1", "先發用球數快八十了，下一局要不要換？"),
        ("home_2", "你們佈局投手連兩天上了，今天應該休息"),
        ("away_2", "I'd go with the lefty against the top of the order"),
        ("neutral_1", "再撐一個人次，有人上壘就換"),
    ],
    "球場美食": [
        ("home_1", "一壘側的烤香腸今天不用排，快去"),
        ("away_2", "Any vegetarian options on the third-base side?"),
        ("home_2", "二樓有蔬食捲餅，地瓜球也很推"),
    ],
}
