{% extends "page.html" %}
{% from "viewer/defect.html" import render_defect with context %}
{% from "viewer/inspection.html" import render_inspection with context %}
{% set head = data.letterhead %}
{% block title %}{{ labels.format_full_title(data) }}{% endblock %}
{% block styles %}{% include "viewer/report.css" %}{% endblock %}
{% block body %}
<header>
  <div class="column">
    <div class="company">
      {% if head.logo %}
      <img src="{{ token }}/logo" alt="" width="{{ head.logo.width }}" height="{{ head.logo.height }}">
      {% endif %}
      {{ head.company_name }}
    </div>
    <div class="heading">
      <p>{{ labels.format_title(data) }}</p>
      <h1>{{ head.property_name }}</h1>
      <p>{{ head.address_text }}</p>
    </div>
    <a class="button" href="{{ token }}/pdf">
      <svg width="20" height="20" viewBox="0 0 24 24" aria-hidden="true"><path d="M12 4v11m-5-5 5 5 5-5M5 20h14"/></svg>
      {{ translate("viewer.download_pdf") }}
    </a>
  </div>
</header>
<main class="column">
  {% include "viewer/summary.html" %}

  {% for title_key, defects in [("report.defects_and_rework", data.defects), ("report.earlier_defects", data.earlier_defects)] if defects %}
  <h2>{{ translate(title_key) }}</h2>
  {% for defect in defects %}{{ render_defect(defect) }}{% endfor %}
  {% endfor %}

  {% if data.inspections %}
  <h2>{{ translate("report.inspections") }}</h2>
  <div class="card inspections">
    {% for inspection in data.inspections %}{{ render_inspection(inspection) }}{% endfor %}
  </div>
  {% endif %}
  <footer class="secondary">{{ labels.format_footnote(data) }}</footer>
</main>
{% endblock %}
