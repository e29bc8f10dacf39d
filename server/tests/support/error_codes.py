"""Finds the refusal codes and field error codes in the server's source."""

import ast
from functools import cache
from pathlib import Path

import serwo


@cache
def list_syntax_nodes():
    paths = Path(serwo.__file__).parent.rglob("*.py")
    return [node for path in paths for node in ast.walk(ast.parse(path.read_bytes()))]


def list_string_values(node):
    """Return the literals that the expression `node` evaluates to, or maps its keys to."""
    match node:
        case ast.Constant(value=str(value)):
            return [value]
        case ast.IfExp(body=body, orelse=alternative):
            return list_string_values(body) + list_string_values(alternative)
        case ast.Dict(values=values):
            return [text for value in values for text in list_string_values(value)]
        case ast.DictComp(value=value):
            return list_string_values(value)
        case ast.Call(func=ast.Attribute(attr="fromkeys"), args=[_, value]):
            return list_string_values(value)
    return []


def list_subclasses(class_name):
    return [
        subclass
        for node in list_syntax_nodes()
        if isinstance(node, ast.ClassDef) and class_name in map(ast.unparse, node.bases)
        for subclass in [node, *list_subclasses(node.name)]
    ]


def list_first_arguments(nodes, function_names):
    return [
        node.args[0]
        for node in nodes
        if isinstance(node, ast.Call) and node.args and ast.unparse(node.func) in function_names
    ]


def find_refusal_codes():
    error_classes = list_subclasses("DomainError")
    # The first argument of `NotFoundError` is an entity name.
    class_names = {node.name for node in error_classes} - {"NotFoundError"}
    arguments = list_first_arguments(list_syntax_nodes(), class_names)
    for error_class in error_classes:
        arguments += list_first_arguments(ast.walk(error_class), {"super().__init__"})
    return {
        code
        for argument in arguments
        if isinstance(argument, ast.Constant | ast.IfExp)
        for code in list_string_values(argument)
    }


def get_field_code_expression(node):
    match node:
        case (
            ast.Call(func=ast.Name(id="InvalidFieldsError" | "create_field_error"), args=[value])
            | ast.Call(func=ast.Attribute(value=ast.Name(id="field_codes")), args=[_, value])
            | ast.Assign(targets=[ast.Name(id="field_codes")], value=value)
            | ast.Assign(targets=[ast.Subscript(value=ast.Name(id="field_codes"))], value=value)
            | ast.NamedExpr(target=ast.Name(id="field_codes"), value=value)
        ):
            return value
    return None


def find_field_codes():
    expressions = map(get_field_code_expression, list_syntax_nodes())
    return {code for expression in expressions for code in list_string_values(expression)}
