{% macro render_inspection(inspection) %}
<details>
  <summary>
    <span>
      {{ inspection.area_name }}
      <span class="secondary">{{ labels.format_inspection_byline(inspection) }}</span>
    </span>
    <strong>{{ labels.format_rate(inspection.rate) }}</strong>
  </summary>
  <ul class="ratings">
    {% for rating in inspection.ratings %}
    {% if rating.defect_number is none %}
    <li><span role="img" aria-label="{{ translate("report.satisfactory") }}">✓</span> {{ rating.label }}</li>
    {% else %}
    <li class="deficient"><span aria-hidden="true">✗</span> <a href="#defect-{{ rating.defect_number }}">{{ rating.label }} ({{ labels.format_defect_number(rating.defect_number) }})</a></li>
    {% endif %}
    {% endfor %}
  </ul>
  <div class="signatures">
    {% for signature, role in labels.list_signatures(inspection) %}
    <figure>
      <img src="{{ token }}/images/{{ signature.image.key }}/report" alt="{{ translate("viewer.signature_of", name=signature.name) }}" loading="lazy">
      <figcaption class="secondary">{{ signature.name }} · {{ role }}</figcaption>
    </figure>
    {% endfor %}
  </div>
</details>
{% endmacro %}
