{% macro render_marked_image(image, rendition, alt) %}
<span class="photo" style="--ratio:{{ image.width / image.height }}">
  <img src="{{ token }}/images/{{ image.key }}/{{ rendition }}" alt="{{ alt }}" loading="lazy" width="{{ image.width }}" height="{{ image.height }}">
  {% if image.marks %}
  {% set long_edge = [image.width, image.height] | max %}
  <svg viewBox="0 0 {{ image.width }} {{ image.height }}" aria-hidden="true">
    {% for color, width in [(palette.SURFACE, geometry.MARK_OUTLINE_WIDTH), (palette.MARK, geometry.MARK_STROKE_WIDTH)] %}
    {% for points in geometry.trace_marks(image, image.width, image.height) %}
    <polyline stroke="{{ color }}" stroke-width="{{ (long_edge * width) | round(1) }}" points="{% for x, y in points %}{{ x | round | int }},{{ y | round | int }} {% endfor %}"/>
    {% endfor %}
    {% endfor %}
  </svg>
  {% endif %}
</span>
{% endmacro %}

{# The popover attribute enlarges a photo without a script. Its image loads when it opens. #}
{% macro render_photo(photo, defect, id) %}
{% set caption = photo.label ~ " " ~ photo.time %}
<figure>
  <button popovertarget="{{ id }}" aria-label="{{ translate("viewer.enlarge_photo", caption=caption) }}">
    {{ render_marked_image(photo.image, "report", "") }}
  </button>
  <figcaption class="secondary"><strong>{{ photo.label }}</strong> {{ photo.time }}</figcaption>
  <div id="{{ id }}" popover>
    <button popovertarget="{{ id }}" popovertargetaction="hide" aria-label="{{ translate("viewer.close") }}" autofocus>
      <svg class="close" viewBox="0 0 24 24" aria-hidden="true"><path d="M6 6l12 12M18 6 6 18"/></svg>
      {{ render_marked_image(photo.image, "full", defect.point_label) }}
      <span>{{ labels.format_defect_number(defect.number) }} · {{ caption }}</span>
    </button>
  </div>
</figure>
{% endmacro %}

{% macro render_defect(defect) %}
{% set status, tone = labels.get_defect_status(defect) %}
<article class="card defect" id="defect-{{ defect.number }}">
  <div>
    <p class="secondary">{{ labels.format_defect_number(defect.number) }} · {{ defect.area_name }}</p>
    <h3>{{ defect.point_label }}</h3>
    {% if defect.note %}
    <p class="note" dir="auto">{{ defect.note }}</p>
    {% endif %}
    <p class="badge {{ tone }}">{{ status }}</p>
    {% for time in labels.list_defect_times(defect) %}
    <p class="secondary">{{ time }}</p>
    {% endfor %}
  </div>
  {% for photo in labels.list_defect_photos(defect) %}
  {{ render_photo(photo, defect, "photo-%d-%d" | format(defect.number, loop.index)) }}
  {% endfor %}
</article>
{% endmacro %}
