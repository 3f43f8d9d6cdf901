{# The plot's x runs from 0 to 100 percent and its y is in pixels, so that text never scales. #}
{% set plot = plot_trend(data, 100, 56) %}
<section class="card charts">
  <svg class="ring" viewBox="0 0 140 140" role="img" aria-label="{{ translate("report.compliance_rate") }} {{ labels.format_rate(data.rate) }}">
    <circle cx="70" cy="70" r="62"/>
    {% if data.rate %}
    <circle class="value" cx="70" cy="70" r="62" pathLength="100" stroke-dasharray="{{ data.rate }} 100" transform="rotate(-90 70 70)"/>
    {% endif %}
    <text x="70" y="78">{{ labels.format_rate(data.rate) }}</text>
  </svg>
  <div class="trend">
    <h3>{{ translate("report.trend") }}</h3>
    <svg width="100%" height="128">
      <g transform="translate(0 32)">
        <line class="axis" x2="100%" y1="72" y2="72"/>
        {% if plot.target_y is not none %}
        <line class="target" x2="100%" y1="{{ plot.target_y }}" y2="{{ plot.target_y }}"/>
        {% endif %}
        {% for points in plot.polylines %}
        {% for x, y in points[1:] %}
        {% set previous = points[loop.index0] %}
        <line class="line" x1="{{ previous[0] }}%" y1="{{ previous[1] }}" x2="{{ x }}%" y2="{{ y }}"/>
        {% endfor %}
        {% endfor %}
        {% for marker in plot.markers %}
        <text class="month" x="{{ marker.x }}%" y="92">{{ labels.format_short_month(marker.month) }}</text>
        {% if marker.rate is none %}
        <text class="month" x="{{ marker.x }}%" y="{{ marker.y + 6 }}">{{ labels.format_decimal(none) }}</text>
        {% else %}
        <text class="value" x="{{ marker.x }}%" y="{{ marker.y - 12 }}">{{ labels.format_decimal(marker.rate) }}</text>
        <circle cx="{{ marker.x }}%" cy="{{ marker.y }}" r="4.5"/>
        {% endif %}
        {% endfor %}
      </g>
    </svg>
    {% if plot.target_y is not none %}
    <p class="legend">{{ translate("report.target", rate=labels.format_rate(data.target_rate)) }}</p>
    {% endif %}
  </div>
</section>
<section class="figures">
  {% for figure in labels.list_figures(data) %}
  <p class="card"><strong>{{ figure.value }}</strong> <span class="secondary">{{ figure.label }}</span></p>
  {% endfor %}
</section>
{% if labels.get_remark(data) %}
<p class="card">{{ labels.get_remark(data) }}</p>
{% endif %}
{% if data.areas %}
<h2>{{ translate("report.areas") }}</h2>
<ul class="card areas">
  {% for area in data.areas %}
  <li>
    <div>
      {{ area.name }}
      <p class="secondary {{ "" if area.inspection_count else "missed" }}">
        {{ [labels.format_area_visits(area), labels.format_area_defects(area)] | select | join(" · ") }}
      </p>
    </div>
    <div class="bar"><div style="width:{{ area.rate or 0 }}%"></div></div>
    <strong>{{ labels.format_rate(area.rate) }}</strong>
  </li>
  {% endfor %}
</ul>
{% endif %}
