import pytest
from hypothesis import given
from hypothesis import strategies as st

from app.services.pdf.canvas import Canvas, TextStyle

WIDTH = 120
MIXED_SCRIPTS = "aWß Жا لآة١2(.\n\t\u200d\u200f\u202e\u00ad\u0301\ufe0f👩👍🏽🇩🇪❤汚ש{}"


@pytest.fixture(scope="module")
def canvas():
    shared_canvas = Canvas(title="Test", author="Test", language="en")
    yield shared_canvas
    assert shared_canvas.render().startswith(b"%PDF")


@given(
    text=st.text(max_size=80) | st.text(MIXED_SCRIPTS, min_size=20, max_size=80),
    is_bold=st.booleans(),
)
def test_any_text_wraps_within_the_width_and_draws(canvas, text, is_bold):
    style = TextStyle(10, is_bold=is_bold)

    lines = canvas.wrap_text(text, style, WIDTH)
    canvas.draw_lines(lines, style, 0, 0)

    # Shaping a finished line can change its letter forms, and so its width, slightly.
    assert all(canvas.measure_text(line, style) <= WIDTH + style.size for line in lines)
