{# Mail clients need tables for layout and inline styles. #}
{% set secondary = "font-size:14px;line-height:20px;color:" ~ palette.TEXT_SECONDARY %}
<!doctype html>
<html lang="{{ locale }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light only">
  <title>{{ mail.subject }}</title>
</head>
<body style="margin:0;padding:0;background:{{ palette.BACKGROUND }}">
<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="background:{{ palette.BACKGROUND }}">
<tr><td align="center" style="padding:24px 12px">
<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width:560px;table-layout:fixed;font-family:Inter,-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif;font-size:16px;line-height:24px;color:{{ palette.TEXT }};overflow-wrap:anywhere">
  <tr><td style="padding:20px 24px;background:{{ palette.SURFACE }};border-radius:14px 14px 0 0;font-weight:700">
    {% if mail.logo %}
    <img src="cid:logo" alt="{{ mail.company_name }}" width="{{ mail.logo.width }}" height="{{ mail.logo.height }}" style="display:block;border:0">
    {% else %}
    {{ mail.company_name or "Reinblick" }}
    {% endif %}
  </td></tr>
  <tr><td style="padding:24px;background:{{ palette.PRIMARY }};color:{{ palette.SURFACE }}">
    {% if mail.eyebrow %}
    <div style="font-size:14px;line-height:20px;padding-bottom:2px">{{ mail.eyebrow }}</div>
    {% endif %}
    <h1 style="margin:0;font-size:24px;line-height:30px;font-weight:700">{{ mail.heading }}</h1>
  </td></tr>
  <tr><td style="padding:24px 24px 8px;background:{{ palette.SURFACE }};border-radius:0 0 14px 14px">
    {% for paragraph in mail.paragraphs %}
    <p style="margin:0 0 16px">{{ paragraph }}</p>
    {% endfor %}
    {% if mail.code %}
    <div style="margin:0 0 16px;padding:16px;border-radius:12px;background:{{ palette.PRIMARY_TINT }};color:{{ palette.PRIMARY }};font-size:32px;line-height:40px;font-weight:700;letter-spacing:8px;text-align:center">{{ mail.code }}</div>
    {% endif %}
    {% for figures in mail.figures | batch(2) %}
    <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="table-layout:fixed;margin-bottom:{{ 24 if loop.last else 8 }}px"><tr>
      {% for figure in figures %}
      {% if not loop.first %}<td width="8"></td>{% endif %}
      <td valign="top" style="padding:12px;border-radius:12px;background:{{ palette.BACKGROUND }}">
        <div style="font-size:20px;line-height:28px;font-weight:700">{{ figure.value }}</div>
        <div style="{{ secondary }}">{{ figure.label }}</div>
      </td>
      {% endfor %}
    </tr></table>
    {% endfor %}
    {% for section in mail.sections %}
    <h2 style="margin:0 0 8px;font-size:18px;line-height:24px;font-weight:700">{{ section.title }}</h2>
    <div style="margin-bottom:24px">
      {% for item in section.items %}
      <div style="padding:8px 0;border-top:1px solid {{ palette.DIVIDER }}">
        <div>{{ item.title }}</div>
        <div style="{{ secondary }}">{{ item.detail }}</div>
      </div>
      {% endfor %}
      {% if section.footnote %}
      <div style="padding-top:8px;border-top:1px solid {{ palette.DIVIDER }};{{ secondary }}">{{ section.footnote }}</div>
      {% endif %}
    </div>
    {% endfor %}
    {% if mail.button %}
    <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="margin-bottom:16px"><tr>
      <td align="center" style="border-radius:12px;background:{{ palette.PRIMARY }}">
        <a href="{{ mail.button.url }}" style="display:block;padding:14px 24px;color:{{ palette.SURFACE }};font-weight:600;text-decoration:none">{{ mail.button.label }}</a>
      </td>
    </tr></table>
    {% endif %}
    {% for footnote in mail.footnotes %}
    <p style="margin:0 0 16px;{{ secondary }}">{{ footnote }}</p>
    {% endfor %}
  </td></tr>
  <tr><td align="center" style="padding:16px 24px;{{ secondary }}">
    {{ translate("mail.sent_for_company", company=mail.company_name) if mail.company_name else translate("mail.tagline") }}
  </td></tr>
</table>
</td></tr>
</table>
</body>
</html>
