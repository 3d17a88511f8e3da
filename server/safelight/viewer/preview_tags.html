{% if title %}
<title>{{ title }}</title>
<meta property="og:title" content="{{ title }}">
<meta property="og:description" content="{{ description }}">
<meta property="og:type" content="website">
<meta property="og:site_name" content="Safelight">
<meta property="og:image" content="{{ image_url }}">
<meta property="og:image:type" content="image/png">
<meta property="og:image:width" content="{{ image_width }}">
<meta property="og:image:height" content="{{ image_height }}">
<meta property="og:image:alt" content="{{ title }}">
<meta name="twitter:card" content="summary_large_image">
{# No og:url: a messenger that followed it would drop the key in the fragment. #}
{% else %}
<title>Safelight</title>
{% endif %}
{% if expires_at %}
<meta name="share-expires-at" content="{{ expires_at }}">
{% endif %}
{% if is_gone %}
<meta name="share-status" content="gone">
{% endif %}
