from dev.demo.canvas import Canvas
from dev.demo.restroom_scenes import CHROME, CHROME_HIGHLIGHT, draw_tap


def draw_stairs(canvas: Canvas, is_dirty: bool) -> None:
    canvas.draw_gradient((0, 0, 400, 300), "#efebe1", "#d5cfc0")
    top = -6.0
    for index in range(6):
        height, left = 34 + 7 * index, 104 - 14 * index
        edge = top + height * 0.48
        tread = [(left, top), (400 - left, top), (414 - left, edge), (left - 14, edge)]
        canvas.draw_polygon(tread, "#c6bdae")
        canvas.draw_gradient((left - 14, edge, 414 - left, top + height), "#81786b", "#a0978a")
        canvas.draw_rectangle((left - 14, edge - 2, 414 - left, edge + 2), "#e0d9cc")
        top += height
    for x, y in ((300, 30), (328, 112), (362, 212)):
        canvas.draw_line([(x, y - 66), (x, y + 24)], "#46545c", 4)
    canvas.draw_line([(298, -40), (400, 256)], "#38454c", 9)
    canvas.draw_line([(296, -40), (398, 256)], "#93a4ad", 2)
    if is_dirty:
        canvas.draw_stain((130, 174, 250, 198), "#5d4526")
        canvas.draw_stain((170, 119, 262, 140), "#5d4526")
        canvas.draw_specks((110, 236, 290, 262), "#4d3a22", 36)


def draw_crumpled_paper(canvas: Canvas, x: int, y: int, color: str) -> None:
    outline = ((-19, -4), (-10, -17), (5, -15), (18, -8), (19, 7), (7, 16), (-13, 13))
    canvas.draw_polygon([(x + dx, y + dy) for dx, dy in outline], color)
    canvas.draw_polygon([(x - 2, y), (x + 19, y + 7), (x + 7, y + 16)], "#10181c24")
    canvas.draw_line([(x - 10, y - 15), (x - 2, y), (x - 13, y + 12)], "#10181c30", 1)


def draw_bin(canvas: Canvas, is_dirty: bool) -> None:
    canvas.draw_gradient((0, 0, 400, 196), "#e9e4d8", "#d3ccbb")
    canvas.draw_gradient((0, 196, 400, 300), "#6d7885", "#8894a1")
    canvas.draw_rectangle((0, 184, 400, 198), "#f7f5f0")
    canvas.draw_shadow((146, 238, 278, 272))
    canvas.draw_ellipse((154, 238, 246, 264), "#37444c")
    canvas.draw_polygon([(138, 112), (262, 112), (246, 251), (154, 251)], "#37444c")
    canvas.draw_polygon([(154, 120), (166, 120), (175, 256), (166, 254)], "#ffffff22")
    canvas.draw_ellipse((135, 94, 265, 132), "#8fb8dc")
    canvas.draw_ellipse((143, 99, 257, 125), "#1d262b")
    if is_dirty:
        for x, y in ((166, 102), (232, 102), (186, 80), (218, 76), (116, 258), (282, 246)):
            draw_crumpled_paper(canvas, x, y, "#f7f6f1")
        draw_crumpled_paper(canvas, 200, 106, "#dfbf83")


def draw_worktop(canvas: Canvas, is_dirty: bool) -> None:
    canvas.draw_gradient((0, 0, 400, 132), "#cfe0d6", "#aec7b9")
    canvas.draw_tiles((0, 0, 400, 132), 38, "#eef4f0")
    canvas.draw_gradient((0, 132, 400, 246), "#d6b689", "#e8cfa8")
    canvas.draw_rectangle((0, 246, 400, 260), "#b08c5c")
    canvas.draw_gradient((0, 260, 400, 300), "#c9ced1", "#f1f3f4")
    canvas.draw_line([(200, 260), (200, 300)], "#9aa4a9", 1.5)
    canvas.draw_rectangle((276, 156, 420, 230), CHROME_HIGHLIGHT, 12)
    canvas.draw_rectangle((284, 163, 420, 223), "#9dafb8", 10)
    draw_tap(canvas, 312, 150)
    canvas.draw_shadow((50, 146, 150, 170))
    canvas.draw_rectangle((56, 44, 136, 162), "#2f383e", 8)
    canvas.draw_rectangle((66, 92, 126, 150), "#161c20", 4)
    canvas.draw_rectangle((88, 88, 104, 104), CHROME, 2)
    canvas.draw_ellipse((68, 58, 82, 72), "#6fc3f0")
    canvas.draw_rectangle((83, 122, 109, 149), "#fafafa", 5)
    if is_dirty:
        canvas.draw_stain((134, 176, 240, 226), "#5e3517")
        canvas.draw_arc((214, 158, 256, 180), (0, 320), "#5e3517b0", 2.5)
        canvas.draw_specks((110, 170, 272, 242), "#7d5426", 36)


def draw_desk(canvas: Canvas, is_dirty: bool) -> None:
    canvas.draw_gradient((0, 0, 400, 150), "#c3d2e2", "#a3b7cd")
    canvas.draw_gradient((0, 150, 400, 284), "#e2e0da", "#f7f6f2")
    canvas.draw_rectangle((0, 284, 400, 300), "#b9b5ab")
    canvas.draw_shadow((150, 160, 258, 178))
    canvas.draw_rectangle((191, 126, 209, 166), CHROME)
    canvas.draw_ellipse((162, 158, 238, 174), CHROME)
    canvas.draw_rectangle((108, 22, 292, 134), "#222a30", 6)
    canvas.draw_gradient((114, 28, 286, 126), "#3b5670", "#1d2c3b")
    canvas.draw_polygon([(116, 188), (244, 188), (252, 216), (108, 216)], "#39444b")
    for y in (192, 200, 208):
        for x in range(119, 238, 11):
            canvas.draw_rectangle((x, y, x + 9, y + 5), "#75838c", 1)
    canvas.draw_ellipse((268, 190, 290, 216), "#39444b")
    for x, y in ((340, 104), (322, 116), (356, 118)):
        canvas.draw_ellipse((x - 10, y - 26, x + 10, y + 26), "#4d8a58")
    canvas.draw_polygon([(318, 138), (362, 138), (356, 176), (324, 176)], "#c5764f")
    if is_dirty:
        canvas.draw_arc((150, 230, 204, 260), (20, 340), "#6f4421c0", 3)
        canvas.draw_stain((196, 228, 282, 268), "#7b5028")
        canvas.draw_specks((100, 222, 310, 280), "#8b8478", 40)


def draw_window_sill(canvas: Canvas, is_dirty: bool) -> None:
    canvas.draw_gradient((0, 0, 400, 300), "#e6e1d5", "#cbc4b3")
    canvas.draw_rectangle((44, 0, 356, 186), "#fafbfb")
    canvas.draw_gradient((58, 0, 342, 170), "#7db9ea", "#d9ecf8")
    for left, top in ((58, 104), (116, 72), (214, 118), (280, 88)):
        canvas.draw_rectangle((left, top, left + 62, 170), "#8aa6bd90")
    canvas.draw_rectangle((190, 0, 210, 176), "#fafbfb")
    canvas.draw_rectangle((197, 70, 203, 112), CHROME, 3)
    canvas.draw_shadow((24, 238, 376, 260))
    canvas.draw_polygon([(44, 186), (356, 186), (388, 238), (12, 238)], "#edece7")
    canvas.draw_rectangle((12, 238, 388, 250), "#c9c7be")
    if is_dirty:
        canvas.draw_stain((100, 190, 300, 234), "#7d7565")
        canvas.draw_specks((70, 190, 330, 236), "#4b463c", 50)
