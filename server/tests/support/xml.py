from decimal import Decimal

from lxml import etree


def parse_xml(content):
    """Return the root element of `content`, with the namespaces removed from all tags."""
    root = etree.fromstring(content)
    for element in root.iter(etree.Element):
        element.tag = etree.QName(element).localname
    return root


def read_texts(element, *paths):
    return tuple(element.findtext(path) for path in paths)


def read_rows(root, row_path, *paths):
    return [read_texts(row, *paths) for row in root.iterfind(row_path)]


def sum_elements(root, path):
    return sum(Decimal(element.text) for element in root.iterfind(path))
