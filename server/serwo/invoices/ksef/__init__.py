"""FA(3) files and KSeF numbers. Serwo does not connect to KSeF: the user submits the files."""
