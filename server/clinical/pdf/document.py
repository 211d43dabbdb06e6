"""A PDF document that prints users' text in a font that has all of its characters."""

import unicodedata
from functools import cache
from pathlib import Path

from anyascii import anyascii
from fontTools.ttLib import TTFont
from fpdf import FPDF

Color = tuple[int, int, int]

TEXT_COLOR = (16, 40, 42)
FONT_DIRECTORY = Path(__file__).parent / "fonts"
REGULAR_FONT = "AtkinsonHyperlegibleNext-Regular.ttf"
BOLD_FONT = "AtkinsonHyperlegibleNext-Bold.ttf"
# The first has the rest of Latin, Greek, Cyrillic, Arabic and Hebrew; the second has Chinese, Japanese and Korean.
FALLBACK_FONTS = ("DejaVuSans.ttf", "wqy-microhei.ttc")
LINE_HEIGHT_MM_PER_POINT = 0.47


class Document(FPDF):
    """Positions are in millimetres. Text is never interpreted as markup."""

    def __init__(self) -> None:
        super().__init__(format="A4")
        self.c_margin = 0
        self.has_transliterated_text = False
        self._loaded_fonts: set[str] = set()
        # By default, the text "{nb}" is replaced with the page count.
        self.alias_nb_pages("")

    def write_text(
        self, text: str, *, x: float, width: float, size: float = 11, bold: bool = False, color: Color = TEXT_COLOR
    ) -> None:
        """Write wrapped text at the current height and move below it. Text that no font covers is transliterated."""
        preferred_font = BOLD_FONT if bold else REGULAR_FONT
        for line in unicodedata.normalize("NFC", text).splitlines():
            printed_line = " ".join(line.split())
            font_name = find_font(printed_line, preferred_font)
            if font_name is None:
                printed_line = "".join(_transliterate(character, preferred_font) for character in printed_line)
                self.has_transliterated_text = True
            self._select_font(font_name or preferred_font, size)
            self.set_text_color(*color)
            self.set_x(x)
            self.multi_cell(width, size * LINE_HEIGHT_MM_PER_POINT, printed_line, align="L")

    def _select_font(self, font_name: str, size: float) -> None:
        # Parsing a fallback font takes longer than the rest of the document, so each is loaded on first use.
        if font_name not in self._loaded_fonts:
            self.add_font(font_name, fname=FONT_DIRECTORY / font_name)
            self._loaded_fonts.add(font_name)
        self.set_font(font_name, size=size)
        # Shaping joins Arabic letters and orders right-to-left text.
        self.set_text_shaping(font_name in FALLBACK_FONTS)


def find_font(text: str, preferred_font: str) -> str | None:
    code_points = {ord(character) for character in text}
    return next((name for name in (preferred_font, *FALLBACK_FONTS) if code_points <= _load_code_points(name)), None)


def _transliterate(character: str, font_name: str) -> str:
    return character if ord(character) in _load_code_points(font_name) else anyascii(character)


@cache
def _load_code_points(font_name: str) -> frozenset[int]:
    with TTFont(FONT_DIRECTORY / font_name, fontNumber=0, lazy=True) as font:
        return frozenset(font.getBestCmap())
