import pytest

from serwo.core.config import get_settings


@pytest.mark.parametrize(
    ("variable_name", "value"),
    [
        ("SECRET_KEY", ""),
        ("SECRET_KEY", "a" * 31),
        ("DATABASE_URL", "serwo"),
        ("PUBLIC_URL", "serwo.example.com"),
        ("LOGIN_RATE_LIMIT", "often"),
        ("CORS_ORIGINS", "https://example.com"),
    ],
)
def test_invalid_setting_exits_with_its_name(monkeypatch, variable_name, value):
    monkeypatch.setenv(variable_name, value)

    with pytest.raises(SystemExit, match=f"(?i){variable_name}"):
        get_settings.__wrapped__()
