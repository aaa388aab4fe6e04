from datetime import date

from hypothesis import given
from hypothesis import strategies as st

from tillsight.businesses.periods import DateRange, split_by_whole_months

dates = st.dates(date(2024, 1, 1), date(2024, 5, 31))


@given(bounds=st.lists(dates, min_size=2, max_size=2))
def test_split_by_whole_months_covers_each_date_once(bounds):
    date_range = DateRange(*sorted(bounds))

    whole_months, edges = split_by_whole_months(date_range)

    parts = filter(None, [whole_months, *edges])
    assert sorted(day for part in parts for day in part.list_dates()) == date_range.list_dates()


def test_split_by_whole_months_finds_the_inner_months():
    whole_months, _ = split_by_whole_months(DateRange(date(2024, 1, 15), date(2024, 4, 10)))

    assert whole_months == DateRange(date(2024, 2, 1), date(2024, 3, 31))
