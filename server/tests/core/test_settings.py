import pytest

from tillsight.core.errors import ConfigurationError
from tillsight.core.settings import get_settings


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("DATABASE_URL", "hunter2"),
        ("DATABASE_URL", "postgresql://user:hunter2/tillsight"),
        ("DATABASE_URL", ""),
        ("REDIS_URL", "hunter2@localhost:6379"),
        ("SECRET_KEY", "hunter2"),
    ],
)
def test_invalid_variable_is_named_without_its_value(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(ConfigurationError, match=name) as error_info:
        get_settings.__wrapped__()

    assert "hunter2" not in error_info.value.detail
