import pytest

from homestand.league.parsers import play_text


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("投手牽制一壘跑者。", "pickoff_throw"),
        ("教練暫停。", "mound_visit"),
        ("三壘跑者石家銘 投手犯規回本壘得分。", "balk"),
        ("故意四壞球上壘。", "intentional_walk"),
        ("突破僵局上二壘。", "tiebreak_runner"),
        ("場地整理。", "other"),
    ],
)
def test_non_pitch_event_kind(text, expected):
    kind = play_text.parse_event_kind(text, changes_count=False, is_substitution=False)

    assert kind == expected


@pytest.mark.parametrize(
    ("text", "expected"), [("滑球壞球。", "ball"), ("壞球。觸身死球上壘。", "hit_by_pitch")]
)
def test_result_of_a_pitch_flagged_as_a_ball(text, expected):
    assert play_text.parse_pitch_result(text, is_ball=True) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("四縫線快速球好球沒揮棒。", "called_strike"),
        ("揮棒落空。", "swinging_strike"),
        ("擊出界外球。", "foul"),
        ("界外球(觸擊)", "foul_bunt"),
        ("擦棒被捕球", "foul_tip"),
        ("觸擊落空。", "missed_bunt"),
        ("擊出內野高飛球， 打者-捕手 界外飛球接殺出局。", "in_play"),
        ("(味全龍重播輔助判決-改判)擊出內野滾地球，野手選擇上壘。", "in_play"),
        ("未知的說法。", "strike"),
    ],
)
def test_result_of_a_pitch_flagged_as_a_strike(text, expected):
    assert play_text.parse_pitch_result(text, is_ball=False) == expected


@pytest.mark.parametrize(
    ("result_label", "expected"),
    [
        ("三振", "strikeout"),
        ("三安", "triple"),
        ("三滾", "groundout"),
        ("三飛", "flyout"),
        ("三失", "reached_on_error"),
        ("界飛", "foul_out"),
        ("界犧飛", "sacrifice_fly"),
        ("場二", "ground_rule_double"),
        ("未知", "other"),
    ],
)
def test_plate_appearance_result(result_label, expected):
    assert play_text.parse_plate_appearance_result(result_label, "") == expected


def test_batter_who_is_safe_on_a_force_out_reaches_on_a_fielders_choice():
    result = play_text.parse_plate_appearance_result("游滾", "擊出內野滾地球，趁傳上壘。")

    assert result == "fielders_choice"


@pytest.mark.parametrize(
    ("result_label", "text", "expected"),
    [
        ("游滾", "擊出內野滾地球，趁傳上壘。", "SS"),
        ("二安", "擊出中外野高飛球，二壘安打。", "CF"),
        ("內安", "擊出內野滾地球，擊出三壘方向內野安打。", "3B"),
        ("界飛", "擊出右外野高飛球， 打者-一壘手 界外飛球接殺出局。", "1B"),
        ("雙殺", "擊出內野滾地球， 一壘跑者石家銘-投手 傳游擊手封殺出局 1人出局。", "P"),
        ("野選", "擊出內野滾地球，野手選擇上壘。 一壘跑者石家銘 上二壘。", None),
    ],
)
def test_direction_of_a_ball_in_play(result_label, text, expected):
    assert play_text.parse_direction(result_label, text) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("一壘跑者石家銘 雙盜壘上二壘。", "stolen_base"),
        ("一壘跑者石家銘出局-盜壘刺 1人出局。", "caught_stealing"),
        ("投手牽制一壘跑者。 一壘跑者石家銘-投手 傳一壘手觸殺出局 1人出局。", "picked_off"),
        ("一壘跑者石家銘 投手暴投上二壘。", "wild_pitch"),
        ("一壘跑者石家銘 捕手捕逸上二壘。", "passed_ball"),
        ("一壘跑者石家銘 因捕手 傳二壘手失誤上三壘。", "error"),
        ("投手牽制一壘跑者。", None),
        ("好球沒揮棒。捕手牽制一壘跑者 打者出局-三振出局。 2人出局。", None),
    ],
)
def test_runner_play(text, expected):
    assert play_text.parse_runner_play(text) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("更換投手：◎韓子謙=>*邱柏勳。", ("pitcher", "邱柏勳", "韓子謙", "P")),
        ("更換代打：周柏宇=>石家銘。", ("pinch_hitter", "石家銘", "周柏宇", "PH")),
        ("更換代跑：周柏宇=>石家銘。", ("pinch_runner", "石家銘", "周柏宇", "PR")),
        ("更換選手：游擊手-周柏宇=>三壘手-石家銘。", ("fielder", "石家銘", "周柏宇", "3B")),
        ("更換守備：石家銘-=>指定打擊。", ("position_change", "石家銘", None, "DH")),
    ],
)
def test_substitution(text, expected):
    [change] = play_text.parse_substitutions(text)

    assert (
        change.kind,
        change.player_name,
        change.replaced_player_name,
        change.position,
    ) == expected


def test_one_row_can_hold_several_substitutions():
    text = "更換守備：石家銘-三壘手=>二壘手。\n更換投手：韓子謙=>邱柏勳。"

    names = [change.player_name for change in play_text.parse_substitutions(text)]

    assert names == ["石家銘", "邱柏勳"]
