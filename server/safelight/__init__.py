"""The Safelight API: encrypted share storage, the web viewer and typical weather."""
