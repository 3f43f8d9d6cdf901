from dev.demo.canvas import Canvas

CHROME, CHROME_HIGHLIGHT = "#6f8590", "#e4eef2"


def draw_tiled_wall(canvas: Canvas, bottom: int) -> None:
    canvas.draw_gradient((0, 0, 400, bottom), "#dfe9ed", "#bfd0d7")
    canvas.draw_tiles((0, 0, 400, bottom), 57, "#f3f7f8")


def draw_tap(canvas: Canvas, x: int, base_y: int) -> None:
    top_y = base_y - 92
    canvas.draw_rectangle((x - 6, top_y + 24, x + 6, base_y), CHROME)
    canvas.draw_arc((x - 6, top_y, x + 46, top_y + 50), (180, 360), CHROME, 12)
    canvas.draw_rectangle((x + 33, top_y + 22, x + 47, top_y + 38), "#5a6e78", 3)
    canvas.draw_arc((x - 3, top_y + 3, x + 43, top_y + 47), (180, 310), CHROME_HIGHLIGHT, 2.5)
    canvas.draw_line([(x - 2, top_y + 24), (x - 2, base_y - 8)], CHROME_HIGHLIGHT, 2.5)
    canvas.draw_rectangle((x - 30, base_y - 30, x - 4, base_y - 24), "#5a6e78", 3)
    canvas.draw_rectangle((x - 12, base_y - 9, x + 12, base_y + 3), "#5a6e78", 4)


def draw_basin(canvas: Canvas, is_dirty: bool) -> None:
    draw_tiled_wall(canvas, 160)
    canvas.draw_gradient((0, 160, 400, 300), "#7d98a4", "#56707c")
    canvas.draw_shadow((78, 184, 330, 286))
    canvas.draw_ellipse((74, 166, 326, 276), "#dde5e8")
    canvas.draw_ellipse((74, 162, 326, 268), "#fcfdfd")
    canvas.draw_ellipse((98, 188, 302, 257), "#d3dde1")
    canvas.draw_blot((114, 204, 286, 251), "#f1f5f6", opacity=1, softness=4)
    if is_dirty:
        canvas.draw_stain((156, 168, 232, 192), "#a8864f")
        canvas.draw_stain((142, 212, 262, 248), "#9c7a45")
    canvas.draw_ellipse((187, 225, 213, 237), CHROME)
    canvas.draw_ellipse((193, 228, 207, 234), "#33434b")
    draw_tap(canvas, 190, 177)


def draw_mirror(canvas: Canvas, is_dirty: bool) -> None:
    draw_tiled_wall(canvas, 262)
    canvas.draw_gradient((0, 262, 400, 300), "#7d98a4", "#56707c")
    canvas.draw_rectangle((99, 30, 309, 234), "#10181c30", 8)
    canvas.draw_rectangle((94, 24, 306, 228), "#4b5e68", 8)
    canvas.draw_gradient((100, 30, 300, 222), "#a9cbdb", "#6f9db4")
    canvas.draw_polygon([(100, 140), (200, 30), (236, 30), (100, 180)], "#ffffff38")
    canvas.draw_polygon([(100, 192), (247, 30), (256, 30), (100, 202)], "#ffffff38")
    if is_dirty:
        for offset in range(0, 70, 10):
            box = (138 + offset / 3, 104 + offset, 272 - offset / 4, 200 + offset)
            canvas.draw_arc(box, (200, 335), "#f6f3e890", 3)
        canvas.draw_specks((130, 150, 280, 218), "#fbfaf4", 60)


def draw_soap_dispenser(canvas: Canvas, is_dirty: bool) -> None:
    draw_tiled_wall(canvas, 250)
    canvas.draw_gradient((0, 250, 400, 300), "#7d98a4", "#56707c")
    canvas.draw_shadow((160, 50, 262, 208))
    canvas.draw_rectangle((190, 190, 210, 216), CHROME, 3)
    canvas.draw_rectangle((152, 38, 248, 196), "#fafcfc", 20)
    canvas.draw_rectangle((162, 160, 238, 188), "#ccd7dc", 10)
    canvas.draw_rectangle((182, 58, 218, 146), "#d9e3e7", 12)
    if is_dirty:
        canvas.draw_stain((160, 256, 246, 282), "#d9a9b4")
    else:
        canvas.draw_rectangle((185, 68, 215, 143), "#ec7f9c", 10)
        canvas.draw_line([(192, 78), (192, 132)], "#ffffff80", 2.5)


def draw_floor(canvas: Canvas, is_dirty: bool) -> None:
    canvas.draw_gradient((0, 0, 400, 84), "#eceae4", "#dad7ce")
    canvas.draw_gradient((0, 84, 400, 300), "#a3adb2", "#c9d0d3")
    for x in range(-120, 521, 64):
        canvas.draw_line([(x, 84), (200 + (x - 200) * 2.1, 300)], "#7f8a90", 1.5)
    for y in (112, 152, 208, 286):
        canvas.draw_line([(0, y), (400, y)], "#7f8a90", 1.5)
    canvas.draw_rectangle((0, 70, 400, 86), "#5c686e")
    canvas.draw_blot((210, 110, 330, 170), "#ffffff", opacity=0.3, softness=8)
    if is_dirty:
        canvas.draw_stain((120, 160, 270, 250), "#6b5234")
        canvas.draw_specks((90, 120, 320, 280), "#54412a", 30)
