"""The catalogue of parts and labour services."""
