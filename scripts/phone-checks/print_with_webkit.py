"""Prints HTML with WebKitGTK as expo-print does on iOS: scripts run, and the margins reduce the printable rectangle.

Reads one JSON object {html, layout, output_path} from each line of stdin, and answers each with one line.
"""

import json
import pathlib
import sys

import gi

gi.require_version("Gtk", "3.0")
gi.require_version("WebKit2", "4.1")
from gi.repository import Gtk, WebKit2


def create_page_setup(layout: dict) -> Gtk.PageSetup:
    setup = Gtk.PageSetup()
    setup.set_paper_size(Gtk.PaperSize.new_custom("page", "page", layout["width"], layout["height"], Gtk.Unit.POINTS))
    for side, margin in layout["margins"].items():
        getattr(setup, f"set_{side}_margin")(margin, Gtk.Unit.POINTS)
    return setup


def print_html(view: WebKit2.WebView, html: str, layout: dict, output_path: str) -> str:
    """Returns "ok", or WebKit's error message."""
    view.load_html(html)
    Gtk.main()
    settings = Gtk.PrintSettings()
    settings.set_printer("Print to File")
    settings.set(Gtk.PRINT_SETTINGS_OUTPUT_FILE_FORMAT, "pdf")
    settings.set(Gtk.PRINT_SETTINGS_OUTPUT_URI, pathlib.Path(output_path).as_uri())
    operation = WebKit2.PrintOperation(web_view=view, print_settings=settings, page_setup=create_page_setup(layout))
    error_messages = []
    operation.connect("failed", lambda _, error: error_messages.append(error.message))
    operation.connect("finished", lambda _: Gtk.main_quit())
    operation.print_()
    Gtk.main()
    return "; ".join(error_messages) or "ok"


def serve_requests() -> None:
    # iOS does not hint fonts, which would change the width of text.
    Gtk.Settings.get_default().set_property("gtk-xft-hinting", 0)
    view = WebKit2.WebView(is_ephemeral=True)
    view.get_settings().set_print_backgrounds(True)
    view.get_settings().set_hardware_acceleration_policy(WebKit2.HardwareAccelerationPolicy.NEVER)
    view.connect("load-changed", lambda _, event: event == WebKit2.LoadEvent.FINISHED and Gtk.main_quit())
    for line in sys.stdin:
        print(print_html(view, **json.loads(line)), flush=True)


serve_requests()
