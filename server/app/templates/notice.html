{# A page with one short message. #}
{% extends "page.html" %}
{% block styles %}
body { display: grid; place-items: center; min-height: 100dvh; padding: 16px; }
main.card { display: grid; gap: 16px; width: min(100%, 420px); padding: 32px 24px; text-align: center; }
main > svg { justify-self: center; }
main p { color: var(--text-secondary); }
{% endblock %}
{% block body %}
<main class="card">
  <svg width="64" height="64" viewBox="0 0 64 64" aria-hidden="true">
    <rect width="64" height="64" rx="16" fill="{{ palette.PRIMARY }}"/>
    <path d="M16 35l9 9 17-19" fill="none" stroke="#fff" stroke-width="6" stroke-linecap="round" stroke-linejoin="round"/>
    <path d="M49 9q1 6 7 7-6 1-7 7-1-6-7-7 6-1 7-7" fill="#fff"/>
  </svg>
  {% block content %}{% endblock %}
</main>
{% endblock %}
