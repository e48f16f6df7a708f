# What the articles cite, each written once. A name with no title is a page whose title is not known.
acer-air-flow:
  { name: 'Centre ACER, project 102-HPG-1287', url: 'https://www.centreacer.qc.ca/projet-details.php?id=89' }
bascom-hydrometer:
  { name: 'Bascom Maple, short sap hydrometer', url: 'https://bascommaple.com/products/hsp7' }
bilodeau-leaks:
  {
    name: 'LS Bilodeau, on repairing leaks',
    url: 'https://lsbilodeau.com/en/tools-and-ressources/examples-and-repairs-maple-tubing-system.html',
  }
boily-ro:
  {
    name: "Alain Boily, “La membrane d'osmose inversée : son efficacité et son entretien”, Tableau 1",
    url: 'https://www.agrireseau.net/erable/Documents/OSMOSEAB.htm',
  }
cfia-lot-codes:
  {
    name: 'A report on Canada’s maple regulations, December 2016',
    url: 'http://agri007.blogspot.com/2016/12/cfia-regs-for-maple-syrup-take-effect.html',
  }
childs-mainline:
  { name: 'Stephen Childs, “Mainline sizing guidelines and worksheets for 1” line”, The Maple News' }
cornell-tubing-costs:
  {
    name: 'Cornell’s tubing cost calculator, in the Maple Research catalogue',
    url: 'https://mapleresearch.org/pub/tubingcosts',
  }
debacle-levelling:
  {
    name: 'La Débâcle, on levelling mainlines',
    url: 'https://ladebaclevaleur.com/en/blogs/erabliere/le-niveautage',
  }
derived-beer-lambert: { name: 'Derived from the Beer–Lambert law. No published maple figure confirms it.' }
derived-gas-law: { name: 'Derived from the gas law. No published leak-down standard was found.' }
derived-geometry: { name: 'Derived from geometry' }
derived-mass-balance: { name: 'Derived from a sugar mass balance. No published maple table confirms it.' }
derived-sap-table:
  {
    name: 'The corrections are derived from the density of sugar solutions. No published sap table was found.',
  }
ecocert-membrane:
  {
    name: "Ecocert Canada, “Calcul de la Perméabilité à l'Eau Pure”",
    url: 'https://examenscorriges.org/details-27848.html',
  }
farming-buying-sap:
  {
    name: '“Boiling It Down: Buying Sap”, Farming Magazine',
    url: 'https://www.farmingmagazine.com/maple/boiling-it-down-buying-sap/',
  }
farming-evaporator:
  {
    name: '“How to Choose an Evaporator”, Farming Magazine',
    url: 'https://www.farmingmagazine.com/maple/boiling-it-down-how-to-choose-an-evaporator/',
  }
farming-sap-volumes:
  {
    name: '“Determining Maple Sap Volumes”, Farming Magazine, which reports Perkins and Isselhardt, “The ‘Jones Rule of 86’ Revisited”',
    url: 'https://www.farmingmagazine.com/maple/determining-maple-sap-volumes/',
  }
fluids-tables:
  { name: 'Documentation and pipe tables of the fluids library', url: 'https://github.com/CalebBell/fluids' }
huyler-costs:
  {
    name: 'Huyler, USDA Forest Service NE-712 (2000)',
    url: 'https://mapleresearch.org/authors/huyler-neil-k/',
  }
leader-evaporator-size:
  {
    name: 'Leader Evaporator, 2023',
    url: 'https://leaderevaporator.com/blog/how-do-i-decide-how-big-an-evaporator-i-need/',
  }
leader-half-pint:
  {
    name: 'Leader Evaporator, Half Pint Evaporator manual, 2014, pp. 16, 18, 19',
    url: 'https://manualshive.com/en/manual/leader-evaporator/half-pint-evaporator/1864734?page=19',
  }
leader-laterals:
  {
    name: 'Leader Evaporator, on 5/16 tubing',
    url: 'https://leaderevaporator.com/in-the-sugarbush/tubing-systems/5-16-tubing-and-fittings/',
  }
leader-techniques:
  {
    name: 'Leader Evaporator, on tubing techniques',
    url: 'https://leaderevaporator.com/blog/3-tubing-techniques-for-your-maple-operation/',
  }
maine-labels: { name: 'Maine, 01-001 C.M.R. ch. 347 § 6' }
maple-news-bulk-2016:
  {
    name: 'The Maple News, on bulk prices in 2016',
    url: 'https://www.themaplenews.com/story/bulk-prices-to-remain-stable-but-low/72/',
  }
maple-news-bulk-2020:
  {
    name: 'The Maple News, on bulk prices in May 2020',
    url: 'https://www.themaplenews.com/story/bascoms-reopens-for-drum-deliveries-/299/',
  }
maple-news-bulk-crop:
  {
    name: 'The Maple News, on a new crop',
    url: 'https://www.themaplenews.com/story/bulk-price-ticks-a-smidge-higher-for-new-crop-syrup/422/',
  }
maple-news-three-quarter:
  {
    name: '“Raging debate on 3/4 pipe”, The Maple News',
    url: 'https://www.themaplenews.com/story/raging-debate-on-3-4-pipe/469/',
  }
maple-news-tips:
  {
    name: '“Quick tips to achieve higher sap yield”, The Maple News',
    url: 'https://themaplenews.com/story/quick-tips-to-achieve-higher-sap-yield/505',
  }
mattatuck-316:
  {
    name: 'One producer’s notes on 3/16 tubing',
    url: 'https://sites.google.com/view/mattatuckmadnessmaplesyrup/316-tubing',
  }
miles-hydrometer:
  {
    name: 'Miles Supply, “Maple Hydrometer Chart and tips”, 2021',
    url: 'https://www.milessupply.com/2021/02/01/maple-hydrometer-chart-tips/',
  }
nbs-c440: { name: 'NBS Circular C440 (1942), Table 117, known second-hand' }
ohio-fuel:
  { name: 'Ohio State Maple, “Choosing the Right Fuel”', url: 'https://u.osu.edu/ohiomaple/tag/fuel' }
ohio-ro:
  { name: 'Ohio State Maple, “Reverse Osmosis 101+”', url: 'https://u.osu.edu/ohiomaple/tag/membranes/' }
ohio-tapping:
  {
    name: 'Ohio State Maple, “Tapping Basics”, 2013',
    url: 'https://u.osu.edu/ohiomaple/2013/01/23/tapping-basics',
  }
ohio-tubing-or-pump:
  { name: 'Ohio State Maple, “Tubing or Pump”, 2013', url: 'https://u.osu.edu/ohiomaple/?p=86' }
ontario-lot-codes:
  {
    name: 'Government of Ontario, on production lot codes',
    url: 'https://www.ontario.ca/page/production-lot-codes-maple-syrup-ontario',
  }
ontario-traceability:
  {
    name: 'An Ontario maple industry page on traceability',
    url: 'https://onmaplesyrup.ca/food-safety/traceability-and-lot-batch-codes/',
  }
quarter-inch-tubing:
  { name: '“Quarter-Inch Tubing”, abstract', url: 'https://mapleresearch.org/keys/tubing/' }
taps-history:
  {
    name: '“A History of Taps and Tree Size”, abstract',
    url: 'https://mapleresearch.org/keys/tapping/page/12/',
  }
terre-leaks:
  {
    name: '“Détectez-vous vos fuites correctement?”, La Terre de chez nous, 2019',
    url: 'https://www.laterre.ca/actualites/foret/detectez-vous-vos-fuites-correctement',
  }
tf-sap-prices:
  {
    name: 'A sap buyer’s 2019 prices',
    url: 'http://tfmaple.com/2019/03/09/the-sun-has-some-melting-power-2019-sap-buy-prices/',
  }
this-app: { name: 'Recorded from this app. The names, woods and figures in the video are simulated.' }
unh-guidelines:
  {
    name: 'UNH Extension, “Maple Setup and Guidelines”',
    url: 'https://extension.unh.edu/resource/maple-setup-and-guidelines',
  }
usda-grades:
  {
    name: 'USDA AMS, United States Standards for Grades of Maple Syrup, 2015',
    url: 'https://www.ams.usda.gov/grades-standards/maple-syrup-grades-standards',
  }
uvm-color:
  {
    name: 'UVM Extension, “Maple Color Grades”, 2022',
    url: 'https://streaming.uvm.edu/watch/42651/maple-color-grades',
  }
uvm-hydrometers:
  { name: 'UVM Extension, “Hydrometers”, 2022', url: 'https://streaming.uvm.edu/watch/42655/hydrometers/' }
uvm-sap-pricing:
  {
    name: 'UVM Extension’s sap pricing calculator',
    url: 'https://www.uvm.edu/extension/agriculture/maple/bizmodules/node/add/sap-pricing',
  }
vermont-rules:
  {
    name: 'Vermont Agency of Agriculture, “Maple Syrup Rules”',
    url: 'https://agriculture.vermont.gov/node/756',
  }
williams-yield:
  { name: 'One farm’s season reports', url: 'https://williamsfarm.ca/category/whats-happening/' }
wilmot-316:
  {
    name: 'Tim Wilmot, “The 3/16 phenomenon”, The Maple News',
    url: 'https://themaplenews.com/story/the-3-16-phenomenon/71',
  }
wilmot-pump:
  {
    name: 'Wilmot, “Using 3/16th tubing with a pump”, The Maple News, 2018',
    url: 'https://www.themaplenews.com/story/3-16ths-guru-tim-wilmot-using-3-16th-tubing-with-a-pump/185/',
  }
wisconsin-energy:
  {
    name: 'University of Wisconsin, maple energy self-assessment',
    url: 'http://www.ruralenergy.wisc.edu/conservation/maple_syrup/default_maple_syrup.aspx',
  }
